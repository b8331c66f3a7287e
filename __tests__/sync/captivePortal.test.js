import { deleteEncounter } from '@database/encounterRepository';
import { countPendingSyncOps } from '@database/syncOpRepository';
import { updateProfile } from '@database/userRepository';

import { buildUser } from '../support/factories';
import { startHttpServer } from '../support/startHttpServer';
import { createSyncDevice } from '../support/sync/createSyncDevice';
import { recordEncounter } from '../support/sync/localActions';

let server;
let device;

afterEach(async () => {
  await device.stop();
  await server.stop();
});

test.each([
  ['answers 200 with HTML', response => response.end('<html>Welcome</html>')],
  ['drops every request', response => response.destroy()],
])('nothing is marked synced on Wi-Fi that %s', async (name, handleRequest) => {
  server = await startHttpServer(handleRequest);
  device = await createSyncDevice({
    baseUrl: server.baseUrl,
    token: 'test-token',
    user: buildUser(),
  });
  await recordEncounter(device.database);
  await deleteEncounter(device.database, 'earlier-encounter');
  await updateProfile(device.database, { credential: 'NP' });
  const expectedCount = await countPendingSyncOps(device.database);

  await device.sync();

  expect(server.requests).not.toHaveLength(0);
  expect(await countPendingSyncOps(device.database)).toBe(expectedCount);
});
