// SyncOps are grouped by `encounterId`. The profile's SyncOp has none (null).
import { BOOLEAN, defineTable, JSON_LIST, SCALAR } from './defineTable';

export const MAX_SYNC_ATTEMPTS = 5;

const syncOps = defineTable('sync_ops', {
  id: SCALAR,
  entity: SCALAR,
  entityId: SCALAR,
  encounterId: SCALAR,
  op: SCALAR,
  attempts: SCALAR,
  lastError: SCALAR,
  isRejected: BOOLEAN,
});

/**
 * A row has at most one SyncOp. Each change gives that SyncOp a new id, so the
 * acknowledgement of an earlier upload no longer clears it.
 */
export async function enqueueSyncOps(
  db,
  { entity, entityIds, encounterId, op },
) {
  await db.write(
    'sync_ops',
    `INSERT INTO sync_ops (entity, entity_id, encounter_id, op)
     SELECT ?, value, ?, ? FROM json_each(?) WHERE true
     ON CONFLICT (entity, entity_id)
     DO UPDATE SET id = excluded.id, op = excluded.op, is_rejected = 0`,
    [entity, encounterId, op, JSON.stringify(entityIds)],
  );
}

export function countPendingSyncOps(db) {
  return syncOps.countRows(db);
}

/** Lists one group's SyncOps in the order of their first change, without the rejected ones. */
export function listSyncOps(db, encounterId) {
  return syncOps.selectRows(
    db,
    'WHERE encounter_id IS ? AND NOT is_rejected ORDER BY rowid',
    [encounterId],
  );
}

/** Lists `{encounterId, attempts}` for each group that has something to upload, oldest first. */
export function listSyncOpGroups(db) {
  return db.query(
    `SELECT encounter_id AS encounterId, MAX(attempts) AS attempts
     FROM sync_ops WHERE NOT is_rejected
     GROUP BY encounter_id ORDER BY MIN(rowid)`,
  );
}

/**
 * Lists the SyncOps that could change a draft of `noteId`: those of its
 * `sourceEncounters`, their segments and the note itself. In an admission, any
 * encounter's deletion counts too, since that may have been one of its visits.
 */
export function listSyncOpsBeforeDraft(db, sourceEncounters, noteId) {
  const isInAdmission = sourceEncounters.some(row => row.admissionId);
  return syncOps.selectRows(
    db,
    `WHERE NOT is_rejected AND (
       (entity != 'note' AND encounter_id IN ${JSON_LIST})
       OR (entity = 'note' AND entity_id = ?)
       OR (entity = 'encounter' AND op = 'delete' AND ?))`,
    [
      JSON.stringify(sourceEncounters.map(({ id }) => id)),
      noteId,
      BOOLEAN.encode(isInAdmission),
    ],
  );
}

export async function hasProfileSyncOp(db) {
  return (await syncOps.countRows(db, 'WHERE encounter_id IS NULL')) > 0;
}

export function acknowledgeSyncOps(db, sentOps) {
  return syncOps.deleteRows(db, `WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(sentOps.map(({ id }) => id)),
  ]);
}

/** Drops the SyncOps of rows that the server's version has replaced or deleted. */
export function discardSyncOps(db, entity, entityIds) {
  return syncOps.deleteRows(
    db,
    `WHERE entity = ? AND entity_id IN ${JSON_LIST}`,
    [entity, JSON.stringify(entityIds)],
  );
}

/** Sets aside a SyncOp whose row the server will not accept, so that it blocks no other. */
export async function rejectSyncOp(db, id, errorCode) {
  await db.write(
    'sync_ops',
    'UPDATE sync_ops SET is_rejected = 1, last_error = ? WHERE id = ?',
    [errorCode, id],
  );
}

export async function recordSyncFailure(
  db,
  { encounterId, attempts, errorCode },
) {
  await db.write(
    'sync_ops',
    `UPDATE sync_ops SET attempts = ?, last_error = ?
     WHERE encounter_id IS ? AND NOT is_rejected`,
    [attempts, errorCode, encounterId],
  );
}

const CLEAR_FAILURES_SQL = `
  UPDATE sync_ops SET attempts = 0, is_rejected = 0, last_error = NULL
  WHERE last_error IS NOT NULL`;

export async function retrySyncOps(db, encounterIds) {
  await db.write(
    'sync_ops',
    `${CLEAR_FAILURES_SQL} AND encounter_id IN ${JSON_LIST}`,
    [JSON.stringify(encounterIds)],
  );
}

export async function retryAllSyncOps(db) {
  await db.write('sync_ops', CLEAR_FAILURES_SQL);
}
