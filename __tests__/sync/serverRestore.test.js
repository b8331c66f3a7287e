import { deleteEncounter } from '@database/encounterRepository';
import { deleteSegment, updateSegment } from '@database/segmentRepository';
import { countPendingSyncOps } from '@database/syncOpRepository';
import { getUser, updateProfile } from '@database/userRepository';

import { createTestAccount } from '../support/sync/createTestAccount';
import { recordEncounter, VISIT_TEXTS } from '../support/sync/localActions';
import { setUpTestAccount } from '../support/sync/setUpTestAccount';
import { waitForQuery } from '../support/sync/waitForQuery';

const fixture = setUpTestAccount();
// A second account with a copy of the rows stands in for the backup.
let backup;
let backupDevice;
let visit;

beforeEach(async () => {
  visit = await recordEncounter(fixture.phone.database);
  await fixture.phone.sync();
  const { encounters, segments } = await fixture.account.readServerRows();
  backup = createTestAccount(fixture.server);
  backupDevice = await backup.addDevice();
  await backupDevice.api.encounters.upsertEncounter(encounters[0]);
  await backupDevice.api.segments.upsertSegments(visit.encounterId, segments);
});

afterEach(() => backup.stopDevices());

/** Syncs the phone, restores the backup, syncs again, and resolves to the server's rows. */
async function restoreBackup() {
  const { phone } = fixture;
  const { database } = phone;
  await phone.sync();
  phone.token = backupDevice.token;
  phone.interceptors.getProfile = () => getUser(database);
  await phone.sync();
  await waitForQuery(
    database,
    async () => (await countPendingSyncOps(database)) === 0,
  );
  return backup.readServerRows();
}

describe('a restored server gets back', () => {
  test('a later encounter', async () => {
    await recordEncounter(fixture.phone.database, { texts: ['Later.'] });

    const { segments } = await restoreBackup();

    expect(segments.map(({ text }) => text)).toContain('Later.');
  });

  test('a later edit', async () => {
    await updateSegment(fixture.phone.database, visit.segmentIds[0], {
      text: 'Edited.',
    });

    const { segments } = await restoreBackup();

    expect(segments.map(({ text }) => text)).toContain('Edited.');
  });

  test('a later profile change', async () => {
    await updateProfile(fixture.phone.database, { displayName: 'Dana Ruiz' });

    await restoreBackup();

    expect(await backupDevice.api.profile.getProfile()).toMatchObject({
      displayName: 'Dana Ruiz',
    });
  });

  test('the later deletion of an encounter', async () => {
    await deleteEncounter(fixture.phone.database, visit.encounterId);

    expect(await restoreBackup()).toMatchObject({
      encounters: [],
      segments: [],
    });
  });

  test('the later deletion of a segment', async () => {
    await deleteSegment(fixture.phone.database, visit.segmentIds[0]);

    const { segments } = await restoreBackup();

    expect(segments.map(({ text }) => text)).toEqual(VISIT_TEXTS.slice(1));
  });
});
