import { listEncountersByIds } from '@database/encounterRepository';
import { listNotesByIds } from '@database/noteRepository';
import { listSegmentsByIds } from '@database/segmentRepository';
import { listSyncOps } from '@database/syncOpRepository';

/**
 * Returns one encounter's SyncOps by kind, each upsert with its `row`. They are
 * read in one transaction, so a `ready` encounter comes with all its segments.
 */
export function readPendingChanges(database, encounterId) {
  return database.transaction(async transaction => {
    const syncOps = await listSyncOps(transaction, encounterId);
    const filterOps = (entity, op) =>
      syncOps.filter(syncOp => syncOp.entity === entity && syncOp.op === op);

    async function readUpserts(entity, listRows) {
      const opsByEntityId = new Map(
        filterOps(entity, 'upsert').map(syncOp => [syncOp.entityId, syncOp]),
      );
      const rows = await listRows(transaction, [...opsByEntityId.keys()]);
      return rows.map(row => ({ ...opsByEntityId.get(row.id), row }));
    }

    const [encounterDelete] = filterOps('encounter', 'delete');
    const [encounterUpsert] = await readUpserts(
      'encounter',
      listEncountersByIds,
    );
    return {
      encounterDelete,
      encounterUpsert,
      segmentDeletes: filterOps('segment', 'delete'),
      segmentUpserts: await readUpserts('segment', listSegmentsByIds),
      noteUpserts: await readUpserts('note', listNotesByIds),
    };
  });
}
