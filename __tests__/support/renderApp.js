import { render } from '@testing-library/react-native';
import { saveServerUser } from '@database/userRepository';
import { openEncryptedDatabase } from '@runtime/openEncryptedDatabase';
import { TOKEN_SECRET } from '@runtime/secretNames';
import App from '../../App';
import { createTestServices } from './createTestServices';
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

/** Launches the app on a phone in whatever state `services` hold. */
export function launchApp(services) {
  return render(<App services={services} />);
}

/** Launches the app with a stored session. */
export async function renderApp({
  services = createTestServices(),
  ...sessionOptions
} = {}) {
  const seedResult = await storeSession(services, sessionOptions);
  await launchApp(services);
  return { services, seedResult };
}
