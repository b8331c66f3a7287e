import { nanoid } from 'nanoid';

import { NOTE_TYPES } from '@api/generated/noteTypes';
import { zDraftRequest } from '@api/generated/zod.gen';

import { defineTable, JSON_LIST, SCALAR } from './defineTable';
import { getEncounter, listAdmissionEncounters } from './encounterRepository';
import { hasChanges } from './localChanges';
import { buildNoteId } from './noteRepository';
import { retrySyncOps } from './syncOpRepository';

// After any other error the job may still be running, or may have finished.
const JOB_FAILURE_CODES = ['model_failed', 'model_timeout'];

const draftRequests = defineTable('draft_requests', {
  noteId: SCALAR,
  encounterId: SCALAR,
  type: SCALAR,
  language: SCALAR,
  requestId: SCALAR,
  baseUpdatedAt: SCALAR,
  status: SCALAR,
  errorCode: SCALAR,
});

function getDraftRequest(db, noteId) {
  return draftRequests.selectRow(db, 'WHERE note_id = ?', [noteId]);
}

export function listDraftRequests(db, encounterId) {
  return draftRequests.selectRows(db, 'WHERE encounter_id = ? ORDER BY rowid', [
    encounterId,
  ]);
}

export function listAllDraftRequests(db) {
  return draftRequests.selectRows(db, 'ORDER BY rowid');
}

/** Counts the `queued` and `drafting` requests. */
export function countPendingDraftRequests(db) {
  return draftRequests.countRows(db, "WHERE status != 'failed'");
}

/** Lists the encounters that a note of `noteType` on `encounterId` drafts from, oldest first. */
export async function listSourceEncounters(db, encounterId, noteType) {
  const encounter = await getEncounter(db, encounterId);
  if (!encounter) {
    return [];
  }
  const { spansAdmission } = NOTE_TYPES.find(({ type }) => type === noteType);
  if (!spansAdmission || !encounter.admissionId) {
    return [encounter];
  }
  const visits = await listAdmissionEncounters(db, encounter.admissionId);
  return visits.slice(0, visits.findIndex(({ id }) => id === encounterId) + 1);
}

/**
 * Replaces any earlier request for the same note. Repeating a request keeps its
 * `requestId` unless its job failed, so that the model does not run twice.
 */
export function queueDraftRequest(
  db,
  { encounterId, type, language, baseUpdatedAt = null },
) {
  return db.transaction(async transaction => {
    const fields = {
      ...zDraftRequest.parse({ encounterId, type, language }),
      baseUpdatedAt,
    };
    const sources = await listSourceEncounters(transaction, encounterId, type);
    if (sources.length === 0) {
      return;
    }
    const noteId = buildNoteId(encounterId, type);
    const previousRequest = await getDraftRequest(transaction, noteId);
    const isSameJob =
      previousRequest &&
      !hasChanges(previousRequest, fields) &&
      !JOB_FAILURE_CODES.includes(previousRequest.errorCode);
    if (isSameJob && previousRequest.status === 'drafting') {
      return;
    }
    const requestId = isSameJob ? previousRequest.requestId : nanoid();
    await draftRequests.upsertRows(transaction, [
      { ...fields, noteId, requestId, status: 'queued', errorCode: null },
    ]);
    await retrySyncOps(
      transaction,
      sources.map(({ id }) => id),
    );
  });
}

export function retryDraftRequest(db, noteId) {
  return db.transaction(async transaction => {
    const request = await getDraftRequest(transaction, noteId);
    if (request) {
      await queueDraftRequest(transaction, request);
    }
  });
}

export function cancelDraftRequest(db, noteId) {
  return draftRequests.deleteRows(db, 'WHERE note_id = ?', [noteId]);
}

export async function setDraftRequestStatus(
  db,
  requestId,
  { status, errorCode = null },
) {
  await db.write(
    'draft_requests',
    'UPDATE draft_requests SET status = ?, error_code = ? WHERE request_id = ?',
    [status, errorCode, requestId],
  );
}

export function completeDraftRequests(db, requestIds) {
  return draftRequests.deleteRows(db, `WHERE request_id IN ${JSON_LIST}`, [
    JSON.stringify(requestIds),
  ]);
}

export async function requeueSentDraftRequests(db) {
  await db.write(
    'draft_requests',
    "UPDATE draft_requests SET status = 'queued' WHERE status = 'drafting'",
  );
}

export async function requeueFailedDraftRequests(db, errorCodes) {
  await db.write(
    'draft_requests',
    `UPDATE draft_requests SET status = 'queued', error_code = NULL
     WHERE error_code IN ${JSON_LIST}`,
    [JSON.stringify(errorCodes)],
  );
}
