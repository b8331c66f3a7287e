import {
  BOOLEAN,
  defineTable,
  JSON_LIST,
  JSON_TEXT,
  SCALAR,
} from './defineTable';
import { noteInputSchema } from './inputSchemas';
import { applyChanges, getNextUpdatedAt, hasChanges } from './localChanges';
import { enqueueSyncOps } from './syncOpRepository';

const notes = defineTable('notes', {
  id: SCALAR,
  encounterId: SCALAR,
  type: SCALAR,
  language: SCALAR,
  sections: JSON_TEXT,
  status: SCALAR,
  version: SCALAR,
  modelRequestId: SCALAR,
  draftedAt: SCALAR,
  sourceEncounterIds: JSON_TEXT,
  transcriptVersion: SCALAR,
  readingGrade: SCALAR,
  omittedMedications: JSON_TEXT,
  updatedAt: SCALAR,
  isEditedHere: BOOLEAN,
  replacedSections: JSON_TEXT,
  replacedLanguage: SCALAR,
});

export function buildNoteId(encounterId, type) {
  return `${encounterId}-${type}`;
}

export function getNote(db, id) {
  return notes.selectRow(db, 'WHERE id = ?', [id]);
}

export function listNotes(db, encounterId) {
  return notes.selectRows(db, 'WHERE encounter_id = ? ORDER BY id', [
    encounterId,
  ]);
}

export function listNotesByIds(db, ids) {
  return notes.selectRows(db, `WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(ids),
  ]);
}

/** Stores rows as they are, with no SyncOp. */
export function saveNotes(db, rows) {
  return notes.upsertRows(db, rows);
}

/** Removes notes, and enqueues no SyncOp. A new draft reuses the id, so there is no tombstone. */
export function purgeNotes(db, ids) {
  return notes.deleteRows(db, `WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(ids),
  ]);
}

/** Reads, changes and queues a note in one transaction. Does nothing for a deleted `id`. */
function changeNote(db, id, getChanges) {
  return db.transaction(async transaction => {
    const note = await getNote(transaction, id);
    if (!note) {
      return;
    }
    const changes = getChanges(note);
    if (hasChanges(note, changes)) {
      const updatedAt = getNextUpdatedAt(transaction, note);
      await saveNotes(transaction, [{ ...note, ...changes, updatedAt }]);
      await enqueueSyncOps(transaction, {
        entity: 'note',
        entityIds: [id],
        encounterId: note.encounterId,
        op: 'upsert',
      });
    }
  });
}

function getReopenChanges(note) {
  return note.status === 'final'
    ? { status: 'draft', version: note.version + 1 }
    : {};
}

/** `getEdit(note)` returns new `sections`, `omittedMedications` or both. Rejects for a final note. */
export function editNote(db, id, getEdit) {
  return changeNote(db, id, note => {
    if (note.status !== 'draft') {
      throw new Error(`note ${id} has status ${note.status}, expected draft`);
    }
    const edit = noteInputSchema.parse(applyChanges(note, getEdit(note)));
    return hasChanges(note, edit) ? { ...edit, isEditedHere: true } : {};
  });
}

export function finalizeNote(db, id) {
  return changeNote(db, id, () => ({ status: 'final' }));
}

export function reopenNote(db, id) {
  return changeNote(db, id, getReopenChanges);
}

/** Puts back the text that another device's version replaced, reopening a final note. */
export function restoreReplacedText(db, id) {
  return changeNote(db, id, note =>
    note.replacedSections
      ? {
          ...getReopenChanges(note),
          sections: note.replacedSections,
          language: note.replacedLanguage ?? note.language,
          isEditedHere: true,
          replacedSections: null,
          replacedLanguage: null,
        }
      : {},
  );
}

export async function discardReplacedText(db, id) {
  await db.write(
    'notes',
    'UPDATE notes SET replaced_sections = NULL, replaced_language = NULL WHERE id = ?',
    [id],
  );
}
