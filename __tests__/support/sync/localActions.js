// What the recorder and the screens do to the database, SyncOps included.
import {
  createEncounter,
  updateEncounter,
} from '@database/encounterRepository';
import { editNote } from '@database/noteRepository';
import {
  insertRecognizedSegments,
  listSegments,
} from '@database/segmentRepository';

import {
  buildEncounterInput,
  buildRecognizedSegment,
  buildSection,
} from '../factories';

export const VISIT_TEXTS = [
  'I have had a headache for three days and my blood pressure is high.',
  'Take ten milligrams of lisinopril once a day with water.',
  'Come back to the clinic in two weeks for a blood test.',
];

export function recognizeTexts(database, encounterId, texts) {
  return insertRecognizedSegments(
    database,
    encounterId,
    texts.map(text => buildRecognizedSegment({ text })),
  );
}

/** Records a visit in one transaction. Resolves to its `encounterId` and `segmentIds`. */
export function recordEncounter(
  database,
  { texts = VISIT_TEXTS, status = 'ready', ...input } = {},
) {
  return database.transaction(async transaction => {
    const { id } = await createEncounter(
      transaction,
      buildEncounterInput(input),
    );
    await recognizeTexts(transaction, id, texts);
    await updateEncounter(transaction, id, { status });
    const segments = await listSegments(transaction, id);
    return { encounterId: id, segmentIds: segments.map(row => row.id) };
  });
}

export function typeNoteBody(database, noteId, body) {
  return editNote(database, noteId, () => ({
    sections: [buildSection({ body })],
  }));
}

export async function listSegmentTexts(database, encounterId) {
  const segments = await listSegments(database, encounterId);
  return segments.map(({ text }) => text);
}
