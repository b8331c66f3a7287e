import * as nativeFiles from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';

const dataDirectory = `${nativeFiles.DocumentDirectoryPath}/windrow`;

/** The directory that libraries also write to. iOS reports it with a trailing slash. */
export const systemTemporaryDirectory =
  nativeFiles.TemporaryDirectoryPath.replace(/\/$/, '');

async function removePath(path) {
  if (await nativeFiles.exists(path)) {
    await nativeFiles.unlink(path);
  }
}

export const fileSystem = {
  dataDirectory,
  temporaryDirectory: `${systemTemporaryDirectory}/windrow`,

  async makeDirectory(path) {
    // Creating `path` first could create `dataDirectory` without this flag, which covers
    // everything inside it. Android's backup rules are in its manifest.
    await nativeFiles.mkdir(dataDirectory, {
      NSURLIsExcludedFromBackupKey: true,
    });
    await nativeFiles.mkdir(path);
  },

  exists: path => nativeFiles.exists(path),
  getFileSize: async path => (await nativeFiles.stat(path)).size,
  listDirectory: path => nativeFiles.readdir(path),
  hashFile: path => nativeFiles.hash(path, 'sha256'),

  readFile: async path =>
    toByteArray(await nativeFiles.readFile(path, 'base64')),
  writeFile: (path, bytes) =>
    nativeFiles.writeFile(path, fromByteArray(bytes), 'base64'),
  appendFile: (path, bytes) =>
    nativeFiles.appendFile(path, fromByteArray(bytes), 'base64'),
  writeAt: (path, bytes, byteOffset) =>
    nativeFiles.write(path, fromByteArray(bytes), byteOffset, 'base64'),

  async moveFile(fromPath, toPath) {
    // Android replaces an existing file, and iOS rejects.
    await removePath(toPath);
    await nativeFiles.moveFile(fromPath, toPath);
  },

  remove: removePath,
};
