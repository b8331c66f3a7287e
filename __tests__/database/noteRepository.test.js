import {
  discardReplacedText,
  finalizeNote,
  getNote,
  reopenNote,
  restoreReplacedText,
} from '@database/noteRepository';
import { countPendingSyncOps } from '@database/syncOpRepository';

import { createTestDatabase } from '../support/createTestDatabase';
import { buildSection, insertNote } from '../support/factories';
import { typeNoteBody } from '../support/sync/localActions';

const replacedSections = [buildSection({ body: 'Replaced.' })];

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function getBody(noteId) {
  return (await getNote(database, noteId)).sections[0].body;
}

describe('editNote', () => {
  test('keeps white space as typed', async () => {
    const { id } = await insertNote(database);

    await typeNoteBody(database, id, 'BP <140 & \n');

    expect(await getBody(id)).toBe('BP <140 & \n');
  });

  test('commits concurrent edits in call order', async () => {
    const { id } = await insertNote(database);

    await Promise.all(
      ['B', 'BP', 'BP 1'].map(body => typeNoteBody(database, id, body)),
    );

    expect(await getBody(id)).toBe('BP 1');
  });

  test('queues nothing when the text is unchanged', async () => {
    const { id, sections } = await insertNote(database);

    await typeNoteBody(database, id, sections[0].body);

    expect(await countPendingSyncOps(database)).toBe(0);
  });

  test('rejects a section of 20,001 characters', async () => {
    const { id } = await insertNote(database);

    await expect(typeNoteBody(database, id, 'a'.repeat(20001))).rejects.toThrow(
      '20000',
    );
  });

  test('rejects a final note', async () => {
    const { id } = await insertNote(database);
    await finalizeNote(database, id);

    await expect(typeNoteBody(database, id, 'Late.')).rejects.toThrow(
      'has status final',
    );
  });
});

test('reopening twice adds one version', async () => {
  const { id } = await insertNote(database, { status: 'final' });

  await Promise.all([reopenNote(database, id), reopenNote(database, id)]);

  expect(await getNote(database, id)).toMatchObject({
    status: 'draft',
    version: 2,
  });
});

test('restoreReplacedText reopens a final note with the replaced text and language', async () => {
  const { id } = await insertNote(database, {
    status: 'final',
    replacedSections,
    replacedLanguage: 'es',
  });

  await restoreReplacedText(database, id);

  expect(await getNote(database, id)).toMatchObject({
    status: 'draft',
    version: 2,
    language: 'es',
    sections: replacedSections,
    replacedSections: null,
  });
});

test('discardReplacedText changes nothing that syncs', async () => {
  const note = await insertNote(database, { replacedSections });

  await discardReplacedText(database, note.id);

  expect(await getNote(database, note.id)).toEqual({
    ...note,
    replacedSections: null,
  });
  expect(await countPendingSyncOps(database)).toBe(0);
});
