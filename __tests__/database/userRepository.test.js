import {
  getUser,
  saveServerUser,
  updateProfile,
} from '@database/userRepository';

import { createTestDatabase } from '../support/createTestDatabase';
import { buildUser } from '../support/factories';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  await saveServerUser(database, buildUser());
});

test('updateProfile changes only the given fields', async () => {
  await updateProfile(database, { autoDeleteAudio: false });

  expect(await getUser(database)).toEqual(
    buildUser({ autoDeleteAudio: false }),
  );
});

test('updateProfile rejects a blank display name', async () => {
  await expect(updateProfile(database, { displayName: ' ' })).rejects.toThrow(
    'displayName',
  );
});

test('saveServerUser keeps a profile edit that is not uploaded yet', async () => {
  await updateProfile(database, { credential: 'NP' });

  await saveServerUser(database, buildUser());

  expect((await getUser(database)).credential).toBe('NP');
});

test("saveServerUser rejects another user in the first one's database", async () => {
  await expect(
    saveServerUser(database, buildUser({ id: 'user-2' })),
  ).rejects.toThrow('user-2');
});
