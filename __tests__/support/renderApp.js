import { render } from '@testing-library/react-native';
import App from '../../App';
import { createTestServices } from './createTestServices';
import { storeSession } from './storeSession';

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
