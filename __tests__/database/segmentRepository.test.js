import { deleteEncounter } from '@database/encounterRepository';
import {
  addTypedSegment,
  countTranscriptWords,
  deleteSegment,
  getLastSegment,
  getTranscriptVersion,
  updateSegment,
} from '@database/segmentRepository';
import { listSyncOps } from '@database/syncOpRepository';

import { createTestDatabase } from '../support/createTestDatabase';
import { insertEncounter, insertSegments } from '../support/factories';
import { listSegmentTexts, recognizeTexts } from '../support/sync/localActions';

const ENCOUNTER_ID = 'encounter-1';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  await insertEncounter(database, { id: ENCOUNTER_ID });
});

const listTexts = () => listSegmentTexts(database, ENCOUNTER_ID);
const typeText = text =>
  addTypedSegment(database, ENCOUNTER_ID, { text, language: 'en' });

test('segments are listed by startMs', async () => {
  await insertSegments(database, ENCOUNTER_ID, [
    { startMs: 9000, text: 'Second.' },
    { startMs: 1000, text: 'First.' },
  ]);

  expect(await listTexts()).toEqual(['First.', 'Second.']);
});

describe('insertRecognizedSegments', () => {
  test('does not restore a deleted encounter', async () => {
    await deleteEncounter(database, ENCOUNTER_ID);

    await recognizeTexts(database, ENCOUNTER_ID, ['Late.']);

    expect(await listTexts()).toEqual([]);
  });

  test('skips blank text', async () => {
    await recognizeTexts(database, ENCOUNTER_ID, [' ', 'Hello.']);

    expect(await listTexts()).toEqual(['Hello.']);
  });

  test('splits text over 4,000 characters between words', async () => {
    const text = Array(500).fill('lisinopril').join(' ');

    await recognizeTexts(database, ENCOUNTER_ID, [text]);

    const texts = await listTexts();
    expect(texts).toHaveLength(2);
    expect(texts.join(' ')).toBe(text);
  });

  test("joins a chunk's segments near the count limit", async () => {
    await insertSegments(database, ENCOUNTER_ID, Array(9000).fill({}));

    await recognizeTexts(database, ENCOUNTER_ID, ['Any pain?', 'No.']);

    expect(await listTexts()).toContain('Any pain? No.');
  });

  test("does not reuse a deleted segment's id", async () => {
    await recognizeTexts(database, ENCOUNTER_ID, ['First.']);
    const { id } = await getLastSegment(database, ENCOUNTER_ID);
    await deleteSegment(database, id);

    await recognizeTexts(database, ENCOUNTER_ID, ['Second.']);

    expect((await getLastSegment(database, ENCOUNTER_ID)).id).not.toBe(id);
  });
});

describe('addTypedSegment', () => {
  test("marks the text as the clinician's and as typed", async () => {
    expect(await typeText('K 4.1')).toMatchObject({
      speaker: 'clinician',
      source: 'typed',
    });
  });

  test('stays after speech that is transcribed later', async () => {
    await typeText('K 4.1');
    await typeText('Na 138');

    await recognizeTexts(database, ENCOUNTER_ID, ['Spoken.']);

    expect(await listTexts()).toEqual(['Spoken.', 'K 4.1', 'Na 138']);
  });

  test('rejects 4,001 characters', async () => {
    await expect(typeText('a'.repeat(4001))).rejects.toThrow('4000');
  });

  test('rejects segment 10,001', async () => {
    await insertSegments(database, ENCOUNTER_ID, Array(10000).fill({}));

    await expect(typeText('K 4.1')).rejects.toThrow(
      'segment count 10001 exceeds limit 10000',
    );
  });
});

test.each([
  ['onDevice', { text: 'Changed.' }, 'edited'],
  ['onDevice', { speaker: 'patient' }, 'onDevice'],
  ['typed', { text: 'Changed.' }, 'typed'],
])(
  'updateSegment on source %s with %j gives source %s',
  async (source, changes, expectedSource) => {
    const [segment] = await insertSegments(database, ENCOUNTER_ID, [
      { source },
    ]);

    await updateSegment(database, segment.id, changes);

    expect(await getLastSegment(database, ENCOUNTER_ID)).toEqual({
      ...segment,
      ...changes,
      source: expectedSource,
      updatedAt: expect.any(Number),
    });
  },
);

test('deleteSegment replaces the pending upsert with a delete', async () => {
  const { id } = await typeText('K 4.1');

  await deleteSegment(database, id);

  expect(await listSyncOps(database, ENCOUNTER_ID)).toMatchObject([
    { entityId: id, op: 'delete' },
  ]);
});

test('countTranscriptWords adds up the given encounters', async () => {
  await insertSegments(database, 'a', [{ text: 'One two' }, { text: 'three' }]);
  await insertSegments(database, 'b', [{ text: 'four' }]);
  await insertSegments(database, 'c', [{ text: 'five' }]);

  expect(await countTranscriptWords(database, ['a', 'b'])).toBe(4);
});

test('getTranscriptVersion is exact above 2^53', async () => {
  await insertSegments(
    database,
    ENCOUNTER_ID,
    Array(6001).fill({ updatedAt: 1772445600001 }),
  );

  expect(await getTranscriptVersion(database, [ENCOUNTER_ID])).toBe(
    '6001:10636446045606001',
  );
});
