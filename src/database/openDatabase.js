import { createDatabase } from './createDatabase';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';

/** Migrates and wraps `connection`. Closes it if that fails. */
export async function openDatabase({ connection, getNowMs = Date.now }) {
  const database = createDatabase(connection, getNowMs);
  try {
    // Overwrites deleted clinical text in place of only freeing its pages.
    await database.query('PRAGMA secure_delete = ON');
    await database.query('PRAGMA synchronous = FULL');
    await migrateDatabase(database, MIGRATIONS);
    // This rewrites the file header, so it follows the version check.
    await database.query('PRAGMA journal_mode = WAL');
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
