import { nanoid } from 'nanoid';

import { foldForSearch } from '@utils/text';

import {
  BOOLEAN,
  defineTable,
  JSON_LIST,
  JSON_TEXT,
  NO_LIMIT,
  SCALAR,
} from './defineTable';
import { encounterInputSchema } from './inputSchemas';
import { applyChanges, getNextUpdatedAt, hasChanges } from './localChanges';
import { enqueueSyncOps, MAX_SYNC_ATTEMPTS } from './syncOpRepository';
import { insertTombstones } from './tombstoneRepository';
import { getUser } from './userRepository';

const CHILD_TABLE_NAMES = [
  'audio_chunks',
  'segments',
  'notes',
  'draft_requests',
  'sync_ops',
];
const OWN_SYNC_OPS =
  'SELECT 1 FROM sync_ops WHERE encounter_id = encounters.id';

const encounters = defineTable(
  'encounters',
  {
    id: SCALAR,
    userId: SCALAR,
    patientLabel: SCALAR,
    setting: SCALAR,
    reason: SCALAR,
    spokenLanguages: JSON_TEXT,
    status: SCALAR,
    startedAt: SCALAR,
    endedAt: SCALAR,
    durationSec: SCALAR,
    admissionId: SCALAR,
    failedChunkCount: SCALAR,
    updatedAt: SCALAR,
    searchText: SCALAR,
    isRecordedHere: BOOLEAN,
    isOnServer: BOOLEAN,
  },
  {
    syncState: `
      CASE
        WHEN NOT EXISTS (${OWN_SYNC_OPS}) THEN 'synced'
        WHEN EXISTS (${OWN_SYNC_OPS} AND is_rejected = 1) THEN 'failed'
        WHEN EXISTS (${OWN_SYNC_OPS} AND is_rejected = 0 AND attempts >= ${MAX_SYNC_ATTEMPTS}) THEN 'failed'
        ELSE 'pending'
      END`,
    admissionStartedAt: `
      SELECT MIN(visit.started_at) FROM encounters AS visit
      WHERE visit.admission_id = encounters.admission_id`,
  },
);

export function getEncounter(db, id) {
  return encounters.selectRow(db, 'WHERE id = ?', [id]);
}

export function countEncounters(db) {
  return encounters.countRows(db);
}

export function listEncountersByIds(db, ids) {
  return encounters.selectRows(db, `WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(ids),
  ]);
}

/**
 * Lists encounters newest first. `after` is the last row of the previous page.
 * Each word of `searchText` must occur in the label or the reason.
 */
export function listEncounters(
  db,
  { setting, searchText, limit = NO_LIMIT, after } = {},
) {
  const conditions = ['true'];
  const params = [];
  if (setting) {
    conditions.push('setting = ?');
    params.push(setting);
  }
  for (const word of foldForSearch(searchText ?? '').match(/\S+/g) ?? []) {
    conditions.push('instr(search_text, ?)');
    params.push(word);
  }
  if (after) {
    conditions.push('(started_at, id) < (?, ?)');
    params.push(after.startedAt, after.id);
  }
  return encounters.selectRows(
    db,
    `WHERE ${conditions.join(' AND ')} ORDER BY started_at DESC, id DESC LIMIT ?`,
    [...params, limit],
  );
}

export function listAdmissionEncounters(db, admissionId) {
  return encounters.selectRows(
    db,
    'WHERE admission_id = ? ORDER BY started_at, id',
    [admissionId],
  );
}

export function listEncountersRecordedHere(db, statuses) {
  return encounters.selectRows(
    db,
    `WHERE is_recorded_here AND status IN ${JSON_LIST} ORDER BY started_at, id`,
    [JSON.stringify(statuses)],
  );
}

/** Stores rows as they are, with no SyncOp. */
export function saveEncounters(db, rows) {
  return encounters.upsertRows(
    db,
    rows.map(row => ({
      ...row,
      searchText: foldForSearch(`${row.patientLabel} ${row.reason ?? ''}`),
    })),
  );
}

export function enqueueEncounterOp(db, id, op) {
  return enqueueSyncOps(db, {
    entity: 'encounter',
    entityIds: [id],
    encounterId: id,
    op,
  });
}

/** Does nothing for a deleted `id`. */
export function updateEncounter(db, id, changes) {
  return db.transaction(async transaction => {
    const encounter = await getEncounter(transaction, id);
    if (!encounter) {
      return;
    }
    const fields = encounterInputSchema.parse(applyChanges(encounter, changes));
    if (hasChanges(encounter, fields)) {
      const updatedAt = getNextUpdatedAt(transaction, encounter);
      await saveEncounters(transaction, [
        { ...encounter, ...fields, updatedAt },
      ]);
      await enqueueEncounterOp(transaction, id, 'upsert');
    }
  });
}

async function resolveAdmissionId(transaction, id, previousEncounterId) {
  const previousEncounter =
    previousEncounterId &&
    (await getEncounter(transaction, previousEncounterId));
  if (!previousEncounter) {
    return id;
  }
  const admissionId = previousEncounter.admissionId ?? previousEncounter.id;
  await updateEncounter(transaction, previousEncounter.id, { admissionId });
  return admissionId;
}

/** A hospital encounter starts an admission, or joins that of `previousEncounterId`. */
export function createEncounter(
  db,
  {
    patientLabel,
    setting,
    reason = null,
    spokenLanguages,
    previousEncounterId,
  },
) {
  return db.transaction(async transaction => {
    const id = nanoid();
    const nowMs = transaction.getNowMs();
    const user = await getUser(transaction);
    const fields = encounterInputSchema.parse({
      patientLabel,
      setting,
      reason,
      spokenLanguages,
      status: 'recording',
      startedAt: nowMs,
      endedAt: null,
      durationSec: 0,
      failedChunkCount: 0,
      admissionId:
        setting === 'hospital'
          ? await resolveAdmissionId(transaction, id, previousEncounterId)
          : null,
    });
    await saveEncounters(transaction, [
      {
        ...fields,
        id,
        userId: user?.id,
        updatedAt: nowMs,
        isRecordedHere: true,
      },
    ]);
    await enqueueEncounterOp(transaction, id, 'upsert');
    return getEncounter(transaction, id);
  });
}

/** Returns the first of `count` segment indexes that no earlier call returned, or null for a deleted `id`. */
export async function reserveSegmentIndexes(db, id, count) {
  const [row] = await db.write(
    'encounters',
    `UPDATE encounters SET next_segment_index = next_segment_index + ?
     WHERE id = ? RETURNING next_segment_index AS nextIndex`,
    [count, id],
  );
  return row ? row.nextIndex - count : null;
}

/** Removes encounters with their rows in every table, and enqueues no SyncOp. */
export async function purgeEncounters(db, ids) {
  const params = [JSON.stringify(ids)];
  await encounters.deleteRows(db, `WHERE id IN ${JSON_LIST}`, params);
  for (const tableName of CHILD_TABLE_NAMES) {
    await db.write(
      tableName,
      `DELETE FROM ${tableName} WHERE encounter_id IN ${JSON_LIST}`,
      params,
    );
  }
  await insertTombstones(db, 'encounter', ids);
}

export function deleteEncounter(db, id) {
  return db.transaction(async transaction => {
    await purgeEncounters(transaction, [id]);
    await enqueueEncounterOp(transaction, id, 'delete');
  });
}
