import { randomUUID } from 'node:crypto';

import { createApi } from '@api/createApi';

import { createSyncDevice } from './createSyncDevice';

/** Returns a new account on `server`, a result of `startDevServer`. */
export function createTestAccount(server) {
  const { baseUrl } = server;
  const email = `${randomUUID()}@example.com`;
  const { auth } = createApi({ baseUrl, getToken: () => null });
  const devices = [];

  async function signIn() {
    await auth.requestCode(email);
    return auth.verifyCode({ email, code: await server.getSignInCode(email) });
  }

  return {
    signIn,

    async addDevice(options) {
      const session = await signIn();
      const device = await createSyncDevice({
        baseUrl,
        ...session,
        ...options,
      });
      devices.push(device);
      return device;
    },

    /** Reads every row that the server has, with no sync engine involved. */
    async readServerRows() {
      const rows = { encounters: [], segments: [], notes: [] };
      let page = { cursor: '', hasMore: true };
      while (page.hasMore) {
        page = await devices.at(-1).api.sync.pullChanges(page.cursor);
        rows.encounters.push(...page.encounters);
        rows.segments.push(...page.segments);
        rows.notes.push(...page.notes);
      }
      return rows;
    },

    stopDevices: () => Promise.all(devices.map(device => device.stop())),
  };
}
