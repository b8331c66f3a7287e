import * as nativeFiles from '@dr.pogodin/react-native-fs';
import { fileSystem } from '@device/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app/Documents',
  TemporaryDirectoryPath: '/app/tmp/',
  appendFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('fileSystem', () => {
  test('excludes dataDirectory from backup when it creates a subdirectory', async () => {
    await fileSystem.makeDirectory(`${fileSystem.dataDirectory}/audio/1`);

    expect(nativeFiles.mkdir).toHaveBeenNthCalledWith(
      1,
      fileSystem.dataDirectory,
      { NSURLIsExcludedFromBackupKey: true },
    );
  });

  test('appends only the bytes of a view, not its whole buffer', async () => {
    await fileSystem.appendFile(
      '/a',
      Uint8Array.of(9, 1, 2, 3, 9).subarray(1, 4),
    );

    expect(nativeFiles.appendFile).toHaveBeenCalledWith('/a', 'AQID', 'base64');
  });

  test('does not unlink a missing path', async () => {
    nativeFiles.exists.mockResolvedValue(false);

    await fileSystem.remove('/a');

    expect(nativeFiles.unlink).not.toHaveBeenCalled();
  });

  test('removes the existing target of a move', async () => {
    nativeFiles.exists.mockResolvedValue(true);

    await fileSystem.moveFile('/a', '/b');

    expect(nativeFiles.unlink).toHaveBeenCalledWith('/b');
  });
});
