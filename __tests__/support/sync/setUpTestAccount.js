import { startDevServer } from '../../../dev/server/startDevServer';
import { createTestAccount } from './createTestAccount';

// Includes compiling the server with an empty Go build cache.
const SERVER_START_TIMEOUT_MS = 300000;

/** Gives a test file the real Go `server`, and each of its tests a new `account` with two devices. */
export function setUpTestAccount() {
  const fixture = {};
  beforeAll(async () => {
    fixture.server = await startDevServer();
  }, SERVER_START_TIMEOUT_MS);
  beforeEach(async () => {
    fixture.account = createTestAccount(fixture.server);
    fixture.phone = await fixture.account.addDevice();
    fixture.tablet = await fixture.account.addDevice();
  });
  afterEach(() => fixture.account?.stopDevices());
  afterAll(() => fixture.server?.stop());
  return fixture;
}
