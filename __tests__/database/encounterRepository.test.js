import { queueDraftRequest } from '@database/draftRequestRepository';
import {
  createEncounter,
  deleteEncounter,
  getEncounter,
  listAdmissionEncounters,
  listEncounters,
  listEncountersRecordedHere,
  updateEncounter,
} from '@database/encounterRepository';
import { updateSegment } from '@database/segmentRepository';
import { countPendingSyncOps, listSyncOps } from '@database/syncOpRepository';

import { createTestDatabase } from '../support/createTestDatabase';
import {
  BASE_TIME_MS,
  buildEncounterInput,
  insertEncounter,
  insertNote,
  insertSegments,
} from '../support/factories';

let database;
let nowMs;

beforeEach(async () => {
  nowMs = BASE_TIME_MS;
  database = await createTestDatabase({ getNowMs: () => nowMs });
});

const startEncounter = input =>
  createEncounter(database, buildEncounterInput(input));
const getIds = rows => rows.map(({ id }) => id);

describe('createEncounter', () => {
  test('returns a pending encounter that is recording here', async () => {
    expect(await startEncounter()).toMatchObject({
      status: 'recording',
      syncState: 'pending',
      isRecordedHere: true,
      startedAt: nowMs,
    });
  });

  test('trims the label and drops a blank reason', async () => {
    const encounter = await startEncounter({
      patientLabel: ' JD 4\n',
      reason: '  ',
    });

    expect(encounter).toMatchObject({ patientLabel: 'JD 4', reason: null });
  });

  test.each([
    ['patientLabel', '   '],
    ['patientLabel', 'a'.repeat(61)],
    ['reason', 'a'.repeat(501)],
    ['setting', 'home'],
    ['spokenLanguages', []],
    ['spokenLanguages', ['en', 'es', 'fr', 'de', 'pt']],
  ])(
    'rejects an invalid %s and queues nothing (case %#)',
    async (field, value) => {
      await expect(startEncounter({ [field]: value })).rejects.toThrow(field);

      expect(await countPendingSyncOps(database)).toBe(0);
    },
  );
});

describe('admissions', () => {
  test('a clinic encounter has none', async () => {
    expect(
      (await startEncounter({ setting: 'clinic' })).admissionId,
    ).toBeNull();
  });

  test('two hospital encounters with the same label do not share one', async () => {
    const first = await startEncounter({ setting: 'hospital' });
    const second = await startEncounter({ setting: 'hospital' });

    expect(second.admissionId).not.toBe(first.admissionId);
  });

  test('the next visit joins the admission and knows when it started', async () => {
    const first = await startEncounter({ setting: 'hospital' });
    nowMs += 86400000;

    const second = await startEncounter({
      setting: 'hospital',
      previousEncounterId: first.id,
    });

    expect(second).toMatchObject({
      admissionId: first.admissionId,
      admissionStartedAt: first.startedAt,
    });
  });

  test('the next visit gives one to a previous encounter that has none', async () => {
    const first = await insertEncounter(database, { setting: 'hospital' });
    nowMs += 86400000;

    const second = await startEncounter({
      setting: 'hospital',
      previousEncounterId: first.id,
    });

    const visits = await listAdmissionEncounters(database, second.admissionId);
    expect(getIds(visits)).toEqual([first.id, second.id]);
  });
});

describe('listEncounters', () => {
  test('pages newest first through encounters that started together', async () => {
    await insertEncounter(database, { id: 'a', startedAt: 2000 });
    await insertEncounter(database, { id: 'b', startedAt: 1000 });
    await insertEncounter(database, { id: 'c', startedAt: 1000 });

    const firstPage = await listEncounters(database, { limit: 2 });
    const secondPage = await listEncounters(database, {
      limit: 2,
      after: firstPage.at(-1),
    });

    expect([firstPage, secondPage].map(getIds)).toEqual([['a', 'c'], ['b']]);
  });

  test('filters by setting', async () => {
    await insertEncounter(database, { id: 'a', setting: 'hospital' });
    await insertEncounter(database, { id: 'b', setting: 'clinic' });

    expect(
      getIds(await listEncounters(database, { setting: 'hospital' })),
    ).toEqual(['a']);
  });

  test.each([
    [' MUNOZ ', 1],
    ['muñóz', 1],
    ['cough jose', 1],
    ["o'brien", 1],
    ['dang', 1],
    ['jose fever', 0],
    ['%', 0],
    ["'; --", 0],
  ])('finds %j in %i encounters', async (searchText, expectedCount) => {
    await insertEncounter(database, {
      patientLabel: 'José Muñoz O’Brien Đặng',
      reason: 'Cough',
    });

    expect(await listEncounters(database, { searchText })).toHaveLength(
      expectedCount,
    );
  });

  test.each([{}, { setting: 'clinic' }, { after: { startedAt: 1, id: 'a' } }])(
    'reads %j in index order, with no sort',
    async filter => {
      const query = jest.spyOn(database, 'query');
      await listEncounters(database, { ...filter, limit: 50 });
      const [sql, params] = query.mock.lastCall;

      const plan = await database.query(`EXPLAIN QUERY PLAN ${sql}`, params);

      expect(JSON.stringify(plan)).not.toContain('TEMP B-TREE');
    },
  );
});

test("listEncountersRecordedHere omits another device's encounter", async () => {
  const { id } = await startEncounter();
  await insertEncounter(database, { status: 'recording' });

  expect(
    getIds(await listEncountersRecordedHere(database, ['recording'])),
  ).toEqual([id]);
});

test('syncState covers the segments', async () => {
  const { id } = await insertEncounter(database);
  const [segment] = await insertSegments(database, id, [{}]);

  await updateSegment(database, segment.id, { speaker: 'other' });

  expect((await getEncounter(database, id)).syncState).toBe('pending');
});

describe('updateEncounter', () => {
  test('advances updatedAt when the clock has gone back', async () => {
    const { id, updatedAt } = await startEncounter();
    nowMs -= 86400000;

    await updateEncounter(database, id, { status: 'paused' });

    expect((await getEncounter(database, id)).updatedAt).toBe(updatedAt + 1);
  });

  test('merges its SyncOp with the pending one', async () => {
    const { id } = await startEncounter();

    await updateEncounter(database, id, { status: 'paused' });

    expect(await countPendingSyncOps(database)).toBe(1);
  });

  test('queues nothing when no value changes', async () => {
    const { id, status } = await insertEncounter(database);

    await updateEncounter(database, id, { status });

    expect(await countPendingSyncOps(database)).toBe(0);
  });

  test('does not turn a pending delete into an upsert', async () => {
    const { id } = await startEncounter();
    await deleteEncounter(database, id);

    await updateEncounter(database, id, { status: 'ready' });

    expect(await listSyncOps(database, id)).toMatchObject([{ op: 'delete' }]);
  });
});

test.each(['encounters', 'segments', 'notes', 'draft_requests'])(
  'deleteEncounter leaves no row in %s',
  async tableName => {
    const { id: encounterId } = await startEncounter();
    await insertSegments(database, encounterId, [{}]);
    await insertNote(database, { encounterId });
    await queueDraftRequest(database, {
      encounterId,
      type: 'discharge',
      language: 'en',
    });

    await deleteEncounter(database, encounterId);

    expect(await database.query(`SELECT * FROM ${tableName}`)).toEqual([]);
  },
);
