import { BOOLEAN, defineTable, SCALAR } from './defineTable';

const syncState = defineTable('sync_state', {
  cursor: SCALAR,
  isRestored: BOOLEAN,
});

/** Returns the pull's `cursor`, and `isRestored`: whether a pull has ever reached its last page. */
export function getSyncState(db) {
  return syncState.selectRow(db);
}

export async function saveCursor(db, { cursor, hasMore }) {
  await db.write(
    'sync_state',
    'UPDATE sync_state SET cursor = ?, is_restored = is_restored OR NOT ?',
    [cursor, BOOLEAN.encode(hasMore)],
  );
}
