import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { fileSystem } from './fileSystem';

// A directory of its own, so that removing it also removes SQLite's journal files.
const DATABASE_DIRECTORY = `${fileSystem.dataDirectory}/database`;
const DATABASE_FILE_NAME = 'windrow.sqlite';

export const database = {
  exists: () =>
    fileSystem.exists(`${DATABASE_DIRECTORY}/${DATABASE_FILE_NAME}`),

  async open({ encryptionKey }) {
    // In both cases op-sqlite would silently create a plaintext database.
    if (!isSQLCipher()) {
      throw new Error(
        'op-sqlite was built without SQLCipher: set op-sqlite.sqlcipher in package.json and rebuild',
      );
    }
    if (!encryptionKey) {
      throw new Error('encryptionKey is empty');
    }

    await fileSystem.makeDirectory(DATABASE_DIRECTORY);
    const connection = open({
      name: DATABASE_FILE_NAME,
      location: DATABASE_DIRECTORY,
      encryptionKey,
    });
    return {
      execute: (sql, params) => connection.execute(sql, params),
      close: () => connection.closeAsync(),
    };
  },

  remove: () => fileSystem.remove(DATABASE_DIRECTORY),
};
