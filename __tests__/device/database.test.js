import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { database } from '@device/database';
import { fileSystem } from '@device/fileSystem';

jest.mock('@op-engineering/op-sqlite', () => ({
  isSQLCipher: jest.fn(() => true),
  open: jest.fn(),
}));
jest.mock('@device/fileSystem', () => ({
  fileSystem:
    require('../../dev/standIns/createMemoryFileSystem').createMemoryFileSystem(),
}));

describe('database', () => {
  test('opens the file with encryptionKey', async () => {
    await database.open({ encryptionKey: 'key' });

    expect(open).toHaveBeenLastCalledWith(
      expect.objectContaining({ encryptionKey: 'key' }),
    );
  });

  test('rejects a build without SQLCipher', async () => {
    isSQLCipher.mockReturnValueOnce(false);

    await expect(database.open({ encryptionKey: 'key' })).rejects.toThrow(
      'without SQLCipher',
    );
  });

  test('rejects an empty encryptionKey', async () => {
    await expect(database.open({ encryptionKey: '' })).rejects.toThrow(
      'encryptionKey is empty',
    );
  });

  test('removes the write-ahead log with the database', async () => {
    await database.open({ encryptionKey: 'key' });
    const [{ location, name }] = open.mock.lastCall;
    const logPath = `${location}/${name}-wal`;
    await fileSystem.writeFile(logPath, new Uint8Array(1));

    await database.remove();

    expect(await fileSystem.exists(logPath)).toBe(false);
  });
});
