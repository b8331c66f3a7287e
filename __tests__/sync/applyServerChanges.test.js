import { decodeRow } from '@api/rowFormats';
import { deleteEncounter, getEncounter } from '@database/encounterRepository';
import { getNote } from '@database/noteRepository';
import { deleteSegment, updateSegment } from '@database/segmentRepository';
import {
  acknowledgeSyncOps,
  countPendingSyncOps,
  listSyncOps,
} from '@database/syncOpRepository';
import { applyServerChanges } from '@sync/applyServerChanges';

import { createTestDatabase } from '../support/createTestDatabase';
import {
  BASE_TIME_MS,
  buildEncounter,
  buildNote,
  buildSection,
  buildSegment,
} from '../support/factories';
import { listSegmentTexts, typeNoteBody } from '../support/sync/localActions';

const encounter = buildEncounter();
const segment = buildSegment({ encounterId: encounter.id });
const note = buildNote({ encounterId: encounter.id });
const page = { encounters: [encounter], segments: [segment], notes: [note] };

let database;

beforeEach(async () => {
  database = await createTestDatabase({ getNowMs: () => BASE_TIME_MS });
  await applyServerChanges(database, page);
});

describe('a local edit at 10:00:00.001Z', () => {
  beforeEach(() => updateSegment(database, segment.id, { text: 'Local.' }));

  function pullSegment(updatedAt) {
    const segments = [decodeRow({ ...segment, text: 'Pulled.', updatedAt })];
    return applyServerChanges(database, { segments });
  }

  test.each([
    ['2026-03-02T10:00:00Z', 'Local.'],
    ['2026-03-02T11:00:00+01:00', 'Local.'],
    ['2026-03-02T10:00:00.001Z', 'Pulled.'],
    ['2026-03-02T03:00:00.1-07:00', 'Pulled.'],
  ])(
    'and a pulled row at %s leave the text %s',
    async (updatedAt, expectedText) => {
      await pullSegment(updatedAt);

      expect(await listSegmentTexts(database, encounter.id)).toEqual([
        expectedText,
      ]);
    },
  );

  test('is not uploaded once it has lost', async () => {
    await pullSegment('2026-03-02T10:00:01Z');

    expect(await countPendingSyncOps(database)).toBe(0);
  });
});

describe('a page that was in flight during a delete', () => {
  test('does not restore a segment whose delete is pending', async () => {
    await deleteSegment(database, segment.id);

    await applyServerChanges(database, page);

    expect(await listSegmentTexts(database, encounter.id)).toEqual([]);
  });

  test('restores nothing of an encounter whose delete was acknowledged', async () => {
    await deleteEncounter(database, encounter.id);
    await acknowledgeSyncOps(
      database,
      await listSyncOps(database, encounter.id),
    );

    await applyServerChanges(database, page);

    expect(await getEncounter(database, encounter.id)).toBeNull();
    expect(await listSegmentTexts(database, encounter.id)).toEqual([]);
    expect(await getNote(database, note.id)).toBeNull();
  });
});

test('a segment is kept when it arrives a page before its encounter', async () => {
  const earlySegment = buildSegment({ encounterId: 'later', text: 'Early.' });

  await applyServerChanges(database, { segments: [earlySegment] });

  expect(await listSegmentTexts(database, 'later')).toEqual(['Early.']);
});

test('rows that this device already has cause no write', async () => {
  const listener = jest.fn();
  database.subscribe(listener);

  await applyServerChanges(database, {
    encounters: [encounter],
    segments: [segment],
  });

  expect(listener).not.toHaveBeenCalled();
});

describe('a newer note', () => {
  async function pullNote(body, ageMs = 1000) {
    const sections = [buildSection({ body })];
    const updatedAt = BASE_TIME_MS + ageMs;
    await applyServerChanges(database, {
      notes: [{ ...note, sections, updatedAt }],
    });
    return getNote(database, note.id);
  }

  test('keeps the text typed here for Restore', async () => {
    await typeNoteBody(database, note.id, 'Typed here.');

    expect(await pullNote('Pulled.')).toMatchObject({
      sections: [{ body: 'Pulled.' }],
      replacedSections: [{ body: 'Typed here.' }],
    });
  });

  test('still has that text after a second pull', async () => {
    await typeNoteBody(database, note.id, 'Typed here.');
    await pullNote('Pulled.');

    const { replacedSections } = await pullNote('Pulled again.', 2000);

    expect(replacedSections).toMatchObject([{ body: 'Typed here.' }]);
  });

  test('offers no Restore when it only adds to the text typed here', async () => {
    await typeNoteBody(database, note.id, 'Typed here.');

    const { replacedSections } = await pullNote('Typed here.\nAdded.');

    expect(replacedSections).toBeNull();
  });

  test('offers no Restore when nothing was typed here', async () => {
    expect((await pullNote('Pulled.')).replacedSections).toBeNull();
  });
});
