import { createLauncher } from '@runtime/createLauncher';
import { createTestServices } from '../createTestServices';
import { generateEmail } from './userActions';

/** Runs the app's runtime with no screens against `server`, and stops it after each test. */
export function setUpRuntimes(server) {
  const launchers = [];
  afterEach(() =>
    Promise.all(launchers.splice(0).map(launcher => launcher.stop())),
  );

  async function launch(
    services = createTestServices({ apiBaseUrl: server.baseUrl }),
  ) {
    const launcher = createLauncher(services);
    launchers.push(launcher);
    await launcher.start();
    const getRuntime = () => launcher.store.getState().runtime;

    async function signIn(email, confirmErase) {
      const { api, account } = getRuntime();
      await api.auth.requestCode(email);
      const code = await server.getSignInCode(email);
      return account.signIn({ email, code, confirmErase });
    }
    return { services, launcher, getRuntime, signIn };
  }

  async function launchSignedIn() {
    const phone = await launch();
    const email = generateEmail();
    await phone.signIn(email);
    return { ...phone, email };
  }

  return { launch, launchSignedIn };
}
