// A reply that was in flight during a delete can arrive after the delete is
// acknowledged. Tombstones keep it from restoring the row.
import { defineTable, JSON_LIST, SCALAR } from './defineTable';

const tombstones = defineTable('tombstones', {
  entity: SCALAR,
  entityId: SCALAR,
});

export function insertTombstones(db, entity, entityIds) {
  return tombstones.upsertRows(
    db,
    entityIds.map(entityId => ({ entity, entityId })),
  );
}

export function listTombstones(db) {
  return tombstones.selectRows(db);
}

/** Returns the set of those `entityIds` that have a tombstone. */
export async function findDeletedIds(db, entity, entityIds) {
  const rows = await tombstones.selectRows(
    db,
    `WHERE entity = ? AND entity_id IN ${JSON_LIST}`,
    [entity, JSON.stringify(entityIds)],
  );
  return new Set(rows.map(({ entityId }) => entityId));
}
