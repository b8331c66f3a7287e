import { saveServerUser } from '@database/userRepository';
import { openEncryptedDatabase } from '@runtime/openEncryptedDatabase';
import { TOKEN_SECRET } from '@runtime/secretNames';
import { buildUser } from './factories';

/**
 * Leaves a session on the phone, as an earlier launch would have. Resolves to
 * the result of `seed(database)`, which can add rows.
 */
export async function storeSession(
  services,
  { user = buildUser(), token = 'test-token', seed } = {},
) {
  const database = await openEncryptedDatabase(services);
  await saveServerUser(database, user);
  await services.keychain.setSecret(TOKEN_SECRET, token);
  const seedResult = await seed?.(database);
  await database.close();
  return seedResult;
}
