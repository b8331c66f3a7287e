import {
  deleteEncounter,
  getEncounter,
  updateEncounter,
} from '@database/encounterRepository';
import { getNote, restoreReplacedText } from '@database/noteRepository';
import { deleteSegment, updateSegment } from '@database/segmentRepository';
import { getUser, updateProfile } from '@database/userRepository';

import { openNodeSocket } from '../../dev/standIns/openNodeSocket';
import { insertNote } from '../support/factories';
import { failCall, interceptNextCall } from '../support/sync/interceptors';
import {
  listSegmentTexts,
  recognizeTexts,
  recordEncounter,
  typeNoteBody,
  VISIT_TEXTS,
} from '../support/sync/localActions';
import { setUpTestAccount } from '../support/sync/setUpTestAccount';
import { waitForQuery } from '../support/sync/waitForQuery';

const DAY_MS = 24 * 60 * 60 * 1000;

const fixture = setUpTestAccount();

/** Syncs each device in turn, and leaves it offline. */
async function syncDevices(...devices) {
  for (const device of devices) {
    await device.sync();
    device.network.setOnline(false);
  }
}

async function recordSharedEncounter(options) {
  const { phone, tablet } = fixture;
  const ids = await recordEncounter(phone.database, options);
  await syncDevices(phone, tablet);
  return ids;
}

describe.each([
  ['slow', -DAY_MS],
  ['fast', DAY_MS],
])('a device whose clock is a day %s', (name, skewMs) => {
  async function editOnSkewedDevice() {
    const { encounterId, segmentIds } = await recordSharedEncounter({
      texts: ['Original.'],
    });
    const skewedDevice = await fixture.account.addDevice({
      getNowMs: () => Date.now() + skewMs,
    });
    await syncDevices(skewedDevice);
    await updateSegment(skewedDevice.database, segmentIds[0], {
      text: 'Skewed.',
    });
    await syncDevices(skewedDevice, fixture.phone);
    return { encounterId, segmentId: segmentIds[0], skewedDevice };
  }

  test('has its edit applied', async () => {
    const { encounterId } = await editOnSkewedDevice();

    expect(await listSegmentTexts(fixture.phone.database, encounterId)).toEqual(
      ['Skewed.'],
    );
  });

  test("takes another device's later edit", async () => {
    const { encounterId, segmentId, skewedDevice } = await editOnSkewedDevice();

    await updateSegment(fixture.phone.database, segmentId, { text: 'Later.' });
    await syncDevices(fixture.phone, skewedDevice);

    expect(await listSegmentTexts(skewedDevice.database, encounterId)).toEqual([
      'Later.',
    ]);
  });
});

describe('deletes', () => {
  test('an encounter stays deleted on both when the other device edits it offline', async () => {
    const { phone, tablet } = fixture;
    const { encounterId, segmentIds } = await recordSharedEncounter();
    await deleteEncounter(phone.database, encounterId);
    await updateSegment(tablet.database, segmentIds[0], { text: 'Edited.' });
    await updateEncounter(tablet.database, encounterId, { reason: 'Cough' });

    await syncDevices(phone, tablet, phone);

    for (const { database } of [phone, tablet]) {
      expect(await getEncounter(database, encounterId)).toBeNull();
      expect(await listSegmentTexts(database, encounterId)).toEqual([]);
    }
  });

  test('a segment stays deleted when the other device edits it offline', async () => {
    const { phone, tablet } = fixture;
    const { encounterId, segmentIds } = await recordSharedEncounter();
    await deleteSegment(phone.database, segmentIds[0]);
    await updateSegment(tablet.database, segmentIds[0], { text: 'Edited.' });

    await syncDevices(phone, tablet);

    expect(await listSegmentTexts(tablet.database, encounterId)).toEqual(
      VISIT_TEXTS.slice(1),
    );
  });

  test('an edit to a deleted note removes the note and keeps its encounter', async () => {
    const { phone, tablet } = fixture;
    const { encounterId } = await recordSharedEncounter();
    const note = await insertNote(phone.database, { encounterId });
    await typeNoteBody(phone.database, note.id, 'Edited.');
    await fetch(`${fixture.server.baseUrl}/notes/${note.id}`, {
      method: 'DELETE',
      headers: { Authorization: `Bearer ${tablet.token}` },
    });

    await syncDevices(phone);

    expect(await getNote(phone.database, note.id)).toBeNull();
    expect(await getEncounter(phone.database, encounterId)).not.toBeNull();
  });
});

describe('an encounter that the phone has not finished', () => {
  async function finishOnTablet(status) {
    const { phone, tablet } = fixture;
    const { encounterId } = await recordSharedEncounter({ status });
    await updateEncounter(tablet.database, encounterId, { status: 'ready' });
    await recognizeTexts(phone.database, encounterId, ['One more thing.']);
    await syncDevices(tablet, phone, tablet);
    return encounterId;
  }

  test.each([
    ['recording', 'recording'],
    ['captured', 'captured'],
    ['transcribing', 'transcribing'],
    ['paused', 'ready'],
  ])(
    'is %s, is finished by the tablet, and ends as %s on both',
    async (status, expectedStatus) => {
      const encounterId = await finishOnTablet(status);

      for (const { database } of [fixture.phone, fixture.tablet]) {
        expect((await getEncounter(database, encounterId)).status).toBe(
          expectedStatus,
        );
      }
    },
  );

  test('keeps the text recognized after the tablet finished it', async () => {
    const encounterId = await finishOnTablet('paused');

    expect(
      await listSegmentTexts(fixture.tablet.database, encounterId),
    ).toContain('One more thing.');
  });

  test("becomes ready although the tablet's later edit still says recording", async () => {
    const { phone, tablet } = fixture;
    const { encounterId } = await recordSharedEncounter({
      status: 'recording',
    });
    await updateEncounter(phone.database, encounterId, { status: 'ready' });
    await updateEncounter(tablet.database, encounterId, { reason: 'Cough' });

    await syncDevices(tablet, phone, tablet);

    expect(await getEncounter(tablet.database, encounterId)).toMatchObject({
      status: 'ready',
      reason: 'Cough',
    });
  });
});

test('note text that lost to a later edit can be restored on both devices', async () => {
  const { phone, tablet } = fixture;
  const { encounterId } = await recordSharedEncounter();
  const { id } = await insertNote(phone.database, { encounterId });
  await insertNote(tablet.database, { encounterId });
  await typeNoteBody(phone.database, id, 'Typed on the phone.');
  await typeNoteBody(tablet.database, id, 'Typed on the tablet.');
  await syncDevices(tablet, phone);

  await restoreReplacedText(phone.database, id);
  await syncDevices(phone, tablet);

  expect(await getNote(tablet.database, id)).toMatchObject({
    sections: [{ body: 'Typed on the phone.' }],
    replacedSections: [{ body: 'Typed on the tablet.' }],
  });
});

test('an online device receives a change through its WebSocket', async () => {
  const { phone, account } = fixture;
  const device = await account.addDevice({ openSocket: openNodeSocket });
  await device.sync();
  const { encounterId } = await recordEncounter(phone.database);

  await phone.sync();

  await expect(
    waitForQuery(device.database, () =>
      getEncounter(device.database, encounterId),
    ),
  ).resolves.toMatchObject({ isRecordedHere: false });
});

describe('a reinstall', () => {
  const texts = Array(1200).fill('Yes.');

  test('restores every page, and reports its progress', async () => {
    const { phone, tablet } = fixture;
    await recordEncounter(phone.database);
    await phone.sync();
    const { encounterId } = await recordEncounter(phone.database, { texts });
    await phone.sync();
    const states = [];
    tablet.engine.subscribe(state => states.push(state));

    await tablet.sync();

    expect(await listSegmentTexts(tablet.database, encounterId)).toEqual(texts);
    expect(states).toContainEqual({
      isRestoring: true,
      restoredEncounterCount: 1,
    });
    expect(tablet.engine.getState().isRestoring).toBe(false);
  });

  test('continues from its last page after a restart', async () => {
    const { phone, tablet } = fixture;
    const { encounterId } = await recordEncounter(phone.database, { texts });
    await phone.sync();
    tablet.interceptors.pullChanges = ({ args: [cursor], send }) =>
      cursor === '' ? send() : failCall('network')();
    await tablet.sync();

    tablet.interceptors = {};
    await tablet.restart();
    await tablet.sync();

    expect(await listSegmentTexts(tablet.database, encounterId)).toEqual(texts);
    expect(
      tablet.listCalls('pullChanges').filter(({ args }) => args[0] === ''),
    ).toHaveLength(1);
  });
});

describe('the profile', () => {
  test('edited offline reaches the other device', async () => {
    const { phone, tablet } = fixture;
    await updateProfile(phone.database, { displayName: 'Dana Lee' });

    await syncDevices(phone, tablet);

    expect((await getUser(tablet.database)).displayName).toBe('Dana Lee');
  });

  test('is not overwritten by a reply that predates an edit', async () => {
    const { phone } = fixture;
    phone.interceptors.updateProfile = failCall('network');
    interceptNextCall(phone, 'getProfile', async ({ send }) => {
      const staleUser = await send();
      await updateProfile(phone.database, { displayName: 'Dana Lee' });
      return staleUser;
    });

    await phone.sync();

    expect((await getUser(phone.database)).displayName).toBe('Dana Lee');
  });
});
