import { setUpDevServer } from '../setUpDevServer';
import { createTestAccount } from './createTestAccount';

/** Gives a test file the real Go `server`, and each of its tests a new `account` with two devices. */
export function setUpTestAccount() {
  const fixture = { server: setUpDevServer() };
  beforeEach(async () => {
    fixture.account = createTestAccount(fixture.server);
    fixture.phone = await fixture.account.addDevice();
    fixture.tablet = await fixture.account.addDevice();
  });
  afterEach(() => fixture.account?.stopDevices());
  return fixture;
}
