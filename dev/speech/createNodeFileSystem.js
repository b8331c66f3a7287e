import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

/** The `fileSystem` service on the disk, where the real engine can read its files. */
export function createNodeFileSystem(rootDirectory) {
  return {
    dataDirectory: path.join(rootDirectory, 'data'),
    temporaryDirectory: path.join(rootDirectory, 'temporary'),
    makeDirectory: directory => fs.mkdir(directory, { recursive: true }),
    exists: async filePath => existsSync(filePath),
    getFileSize: async filePath => (await fs.stat(filePath)).size,
    listDirectory: fs.readdir,
    readFile: fs.readFile,
    writeFile: fs.writeFile,
    appendFile: fs.appendFile,
    moveFile: fs.rename,
    remove: filePath => fs.rm(filePath, { recursive: true, force: true }),

    async writeAt(filePath, bytes, byteOffset) {
      const file = await fs.open(filePath, 'r+');
      try {
        await file.write(bytes, 0, bytes.length, byteOffset);
      } finally {
        await file.close();
      }
    },

    async hashFile(filePath) {
      const bytes = await fs.readFile(filePath);
      return createHash('sha256').update(bytes).digest('hex');
    },
  };
}
