import { getEncounter } from '@database/encounterRepository';
import { updateSegment } from '@database/segmentRepository';
import { countPendingSyncOps } from '@database/syncOpRepository';

import { insertEncounter, insertSegments } from '../support/factories';
import {
  failCall,
  hangCall,
  interceptNextCall,
  loseReply,
} from '../support/sync/interceptors';
import {
  listSegmentTexts,
  recordEncounter,
  VISIT_TEXTS,
} from '../support/sync/localActions';
import { setUpTestAccount } from '../support/sync/setUpTestAccount';
import { waitForQuery } from '../support/sync/waitForQuery';

const fixture = setUpTestAccount();

async function getSyncState({ database }, encounterId) {
  return (await getEncounter(database, encounterId)).syncState;
}

describe('acknowledgements', () => {
  test('a commit made online is uploaded with no call to the engine', async () => {
    const { phone, account } = fixture;
    await phone.sync();

    const { encounterId } = await recordEncounter(phone.database);
    await waitForQuery(
      phone.database,
      async () => (await getSyncState(phone, encounterId)) === 'synced',
    );

    const { encounters } = await account.readServerRows();
    expect(encounters).toMatchObject([{ id: encounterId, status: 'ready' }]);
  });

  test('the retry after a lost reply changes nothing', async () => {
    const { phone } = fixture;
    const { segmentIds } = await recordEncounter(phone.database);
    await phone.sync();
    phone.interceptors.upsertSegments = loseReply;
    await updateSegment(phone.database, segmentIds[0], { text: 'Edited.' });
    await phone.sync();
    const expectedPage = await phone.api.sync.pullChanges('');

    phone.interceptors = {};
    await phone.sync();

    expect(await phone.api.sync.pullChanges('')).toEqual(expectedPage);
    expect(await countPendingSyncOps(phone.database)).toBe(0);
  });

  test('a segment edited while its upload is in flight is uploaded again', async () => {
    const { phone, tablet } = fixture;
    const { encounterId, segmentIds } = await recordEncounter(phone.database);
    interceptNextCall(phone, 'upsertSegments', async ({ send }) => {
      await updateSegment(phone.database, segmentIds[0], { text: 'Edited.' });
      return send();
    });

    await phone.sync();

    await tablet.sync();
    expect(await listSegmentTexts(tablet.database, encounterId)).toContain(
      'Edited.',
    );
  });

  test('a restart during an upload loses nothing', async () => {
    const { phone, tablet } = fixture;
    const { encounterId } = await recordEncounter(phone.database);
    phone.network.setOnline(true);
    await interceptNextCall(phone, 'upsertSegments', hangCall);

    await phone.restart();
    await phone.sync();

    await tablet.sync();
    expect(await listSegmentTexts(tablet.database, encounterId)).toEqual(
      VISIT_TEXTS,
    );
  });

  test('a 401 keeps the queue for the next sign-in', async () => {
    const { phone, account } = fixture;
    await recordEncounter(phone.database);
    await phone.api.sessions.revokeSession('current');
    await phone.sync();
    expect(await countPendingSyncOps(phone.database)).toBe(4);

    phone.token = (await account.signIn()).token;
    await phone.sync();

    expect((await account.readServerRows()).segments).toHaveLength(3);
  });
});

describe('rows that cannot be uploaded', () => {
  async function recordEncounterWithInvalidSegment({ database }) {
    const { encounterId, segmentIds } = await recordEncounter(database);
    const segmentId = segmentIds[1];
    await database.write(
      'segments',
      "UPDATE segments SET speaker = 'unknown' WHERE id = ?",
      [segmentId],
    );
    return { encounterId, segmentId };
  }

  test("one encounter's failure holds up no other", async () => {
    const { phone } = fixture;
    const first = await recordEncounter(phone.database);
    const second = await recordEncounter(phone.database);
    phone.interceptors.upsertSegments = ({ args, send }) =>
      args[0] === first.encounterId ? failCall('internal')() : send();

    await phone.sync();

    expect(await getSyncState(phone, first.encounterId)).toBe('pending');
    expect(await getSyncState(phone, second.encounterId)).toBe('synced');
  });

  test('a rejected segment does not block the rest of its encounter', async () => {
    const { phone, account } = fixture;
    await recordEncounterWithInvalidSegment(phone);

    await phone.sync();

    expect(await account.readServerRows()).toMatchObject({
      encounters: [{ status: 'ready' }],
      segments: [{ text: VISIT_TEXTS[0] }, { text: VISIT_TEXTS[2] }],
    });
  });

  test('a rejected segment marks its encounter as failed', async () => {
    const { phone } = fixture;
    const { encounterId } = await recordEncounterWithInvalidSegment(phone);

    await phone.sync();

    expect(await getSyncState(phone, encounterId)).toBe('failed');
  });

  test('a batch over the 2 MiB limit is uploaded in smaller ones', async () => {
    const { phone } = fixture;
    const texts = Array(200).fill('痛'.repeat(4000));
    const { encounterId } = await recordEncounter(phone.database, { texts });

    await phone.sync();

    expect(await getSyncState(phone, encounterId)).toBe('synced');
  });

  test('an edit to an encounter that the server lost uploads all of it again', async () => {
    const { phone, tablet } = fixture;
    const { id } = await insertEncounter(phone.database, { isOnServer: true });
    const [segment] = await insertSegments(phone.database, id, [
      { text: 'First.' },
      { text: 'Second.' },
    ]);
    await updateSegment(phone.database, segment.id, { text: 'Edited.' });
    await phone.sync();

    await phone.sync();

    await tablet.sync();
    expect(await listSegmentTexts(tablet.database, id)).toEqual([
      'Edited.',
      'Second.',
    ]);
  });
});

describe('input that the app accepts reaches another device', () => {
  test.each([
    ['60 emoji', { patientLabel: '😀'.repeat(60) }, {}],
    [
      '60 decomposed accents',
      { patientLabel: 'e\u0301'.repeat(60) },
      { patientLabel: 'é'.repeat(60) },
    ],
    ['a reason of 500 emoji', { reason: '😀'.repeat(500) }, {}],
    ['markup and SQL', { patientLabel: "<img src=x> BP <140 & >90 '; --" }, {}],
    ['NUL', { patientLabel: 'J\0D' }, { patientLabel: 'JD' }],
    [
      'es-MX and ES',
      { spokenLanguages: ['es-MX', 'ES'] },
      { spokenLanguages: ['es-MX', 'es'] },
    ],
  ])('%s', async (name, input, normalizedFields) => {
    const { phone, tablet } = fixture;
    const { encounterId } = await recordEncounter(phone.database, input);

    await phone.sync();
    await tablet.sync();

    expect(await getEncounter(tablet.database, encounterId)).toMatchObject({
      ...input,
      ...normalizedFields,
    });
  });

  test('a segment of 4,000 emoji', async () => {
    const { phone, tablet } = fixture;
    const texts = ['😀'.repeat(4000)];
    const { encounterId } = await recordEncounter(phone.database, { texts });

    await phone.sync();
    await tablet.sync();

    expect(await listSegmentTexts(tablet.database, encounterId)).toEqual(texts);
  });
});
