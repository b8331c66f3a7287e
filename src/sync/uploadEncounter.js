import { MAX_SEGMENT_BATCH_SIZE } from '@api/services/segmentService';

import { applyServerChanges } from './applyServerChanges';
import { readPendingChanges } from './pendingChanges';
import { enqueueWholeEncounter } from './reupload';
import { sendSyncOps } from './sendSyncOps';

async function sendEncounter(api, encounter) {
  return { encounters: [await api.encounters.upsertEncounter(encounter)] };
}

async function sendSegments(api, upserts) {
  const { segments, deletedIds } = await api.segments.upsertSegments(
    upserts[0].encounterId,
    upserts.map(({ row }) => row),
  );
  const deletions = deletedIds.map(id => ({ entity: 'segment', id }));
  return { segments, deletions };
}

async function sendNote(api, note) {
  try {
    return { notes: [await api.notes.upsertNote(note)] };
  } catch (error) {
    if (error.code !== 'deleted') {
      throw error;
    }
    // If its encounter was deleted too, the next pull says so.
    return { deletions: [{ entity: 'note', id: note.id }] };
  }
}

async function uploadSegments({ database, api }, changes) {
  for (const syncOp of changes.segmentDeletes) {
    await sendSyncOps(database, [syncOp], () =>
      api.segments.deleteSegment(syncOp.entityId),
    );
  }
  const upserts = changes.segmentUpserts;
  for (let start = 0; start < upserts.length; start += MAX_SEGMENT_BATCH_SIZE) {
    await sendSyncOps(
      database,
      upserts.slice(start, start + MAX_SEGMENT_BATCH_SIZE),
      batch => sendSegments(api, batch),
    );
  }
}

/**
 * The server takes segments only for an encounter that it has, so this creates
 * it with an earlier version that is not `ready`. The segments do not wait for
 * that reply, which saves a round trip. If they overtake it, as they
 * can on a fast link, they are sent again.
 */
async function uploadFirstSegments({ database, api }, encounter, changes) {
  const [creation, upload] = await Promise.allSettled([
    api.encounters.upsertEncounter({
      ...encounter,
      status: encounter.status === 'ready' ? 'transcribing' : encounter.status,
      updatedAt: encounter.updatedAt - 1,
    }),
    uploadSegments({ database, api }, changes),
  ]);
  const error = creation.reason ?? upload.reason;
  if (error?.code === 'not_found') {
    await uploadSegments({ database, api }, changes);
  } else if (error) {
    throw error;
  }
}

/**
 * The encounter goes last. If the server saw `ready` before it had all the
 * segments, another device could draft from half a transcript.
 */
async function uploadTranscript({ database, api }, changes) {
  const { encounterUpsert, segmentUpserts } = changes;
  const encounter = encounterUpsert?.row;
  if (encounter && !encounter.isOnServer && segmentUpserts.length > 0) {
    await uploadFirstSegments({ database, api }, encounter, changes);
  } else {
    await uploadSegments({ database, api }, changes);
  }
  if (encounter) {
    await sendSyncOps(database, [encounterUpsert], () =>
      sendEncounter(api, encounter),
    );
  }
}

async function uploadChanges({ database, api }, encounterId) {
  const changes = await readPendingChanges(database, encounterId);
  if (changes.encounterDelete) {
    await sendSyncOps(database, [changes.encounterDelete], () =>
      api.encounters.deleteEncounter(encounterId),
    );
    return;
  }
  await uploadTranscript({ database, api }, changes);
  for (const syncOp of changes.noteUpserts) {
    await sendSyncOps(database, [syncOp], () => sendNote(api, syncOp.row));
  }
}

/** Uploads the SyncOps that `encounterId` has now. Rejects at the first failure that a retry could fix. */
export async function uploadEncounter({ database, api }, encounterId) {
  try {
    await uploadChanges({ database, api }, encounterId);
  } catch (error) {
    if (error.code === 'deleted') {
      const deletions = [{ entity: 'encounter', id: encounterId }];
      await applyServerChanges(database, { deletions });
      return;
    }
    if (error.code === 'not_found') {
      await enqueueWholeEncounter(database, encounterId);
    }
    throw error;
  }
}
