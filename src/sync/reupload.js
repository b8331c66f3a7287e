// A server that was restored from a backup has lost changes that it acknowledged.
import {
  enqueueEncounterOp,
  getEncounter,
  listEncounters,
  saveEncounters,
} from '@database/encounterRepository';
import { listNotes } from '@database/noteRepository';
import { listSegments } from '@database/segmentRepository';
import { enqueueSyncOps } from '@database/syncOpRepository';
import { listTombstones } from '@database/tombstoneRepository';
import { enqueueProfileOp, getUser } from '@database/userRepository';

/** Queues an encounter with all its segments and notes. */
export function enqueueWholeEncounter(database, encounterId) {
  return database.transaction(async transaction => {
    const encounter = await getEncounter(transaction, encounterId);
    if (!encounter) {
      return;
    }
    const enqueueUpserts = (entity, rows) =>
      enqueueSyncOps(transaction, {
        entity,
        entityIds: rows.map(({ id }) => id),
        encounterId,
        op: 'upsert',
      });
    await saveEncounters(transaction, [{ ...encounter, isOnServer: false }]);
    await enqueueEncounterOp(transaction, encounterId, 'upsert');
    await enqueueUpserts(
      'segment',
      await listSegments(transaction, encounterId),
    );
    await enqueueUpserts('note', await listNotes(transaction, encounterId));
  });
}

/** Queues the profile, every deletion and every row that this device has. */
export function enqueueWholeAccount(database) {
  return database.transaction(async transaction => {
    const user = await getUser(transaction);
    if (user.displayName) {
      await enqueueProfileOp(transaction, user.id);
    }
    // A tombstone names no encounter, so each deletion is a group of its own.
    for (const { entity, entityId } of await listTombstones(transaction)) {
      await enqueueSyncOps(transaction, {
        entity,
        entityIds: [entityId],
        encounterId: entityId,
        op: 'delete',
      });
    }
    for (const { id } of await listEncounters(transaction)) {
      await enqueueWholeEncounter(transaction, id);
    }
  });
}
