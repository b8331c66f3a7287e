import { customAlphabet } from 'nanoid';
import { openDatabase } from '@database/openDatabase';
import { DATABASE_KEY_SECRET, TOKEN_SECRET } from './secretNames';

const generateEncryptionKey = customAlphabet('0123456789abcdef', 64);

/**
 * Opens the database with the key in the keychain. Only the absence of the
 * database creates a key: replacing the key of an existing one would lose it.
 */
export async function openEncryptedDatabase({ database, keychain }) {
  if (!(await database.exists())) {
    // The keychain outlives a sign-out's wipe and, on iOS, a reinstall.
    await keychain.removeSecret(TOKEN_SECRET);
    await keychain.setSecret(DATABASE_KEY_SECRET, generateEncryptionKey());
  }
  const encryptionKey = await keychain.getSecret(DATABASE_KEY_SECRET);
  if (encryptionKey === null) {
    throw new Error(`the keychain has no ${DATABASE_KEY_SECRET}`);
  }
  return openDatabase({ connection: await database.open({ encryptionKey }) });
}
