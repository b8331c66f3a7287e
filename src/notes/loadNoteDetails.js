import { listDraftRequests } from '@database/draftRequestRepository';
import {
  getEncounter,
  listEncountersByIds,
} from '@database/encounterRepository';
import { getNote } from '@database/noteRepository';
import { listSegmentsByIds } from '@database/segmentRepository';
import { getUser } from '@database/userRepository';
import { listCitedSegmentIds, listSourceEncounterIds } from './citations';

/**
 * Returns a note with the rows that it refers to, or null when it is deleted.
 * `sourceEncounters` and `citedSegments` leave out deleted rows.
 */
export async function loadNoteDetails(db, noteId) {
  const note = await getNote(db, noteId);
  const encounter = note && (await getEncounter(db, note.encounterId));
  if (!encounter) {
    return null;
  }
  const draftRequests = await listDraftRequests(db, encounter.id);
  return {
    note,
    encounter,
    user: await getUser(db),
    draftRequest: draftRequests.find(request => request.noteId === noteId),
    sourceEncounters: await listEncountersByIds(
      db,
      listSourceEncounterIds(note),
    ),
    citedSegments: await listSegmentsByIds(db, listCitedSegmentIds(note)),
  };
}
