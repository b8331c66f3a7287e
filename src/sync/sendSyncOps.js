import { acknowledgeSyncOps, rejectSyncOp } from '@database/syncOpRepository';

import { applyServerChanges } from './applyServerChanges';

// Sending the same content again would get the same reply.
const REJECTION_CODES = ['invalid_request', 'payload_too_large'];

/**
 * Calls `sendRequest(syncOps)`, then clears those SyncOps and merges the server
 * changes that it resolved to, in one transaction. When the server rejects the
 * content, the list is halved until the rejected rows are found and set aside.
 */
export async function sendSyncOps(database, syncOps, sendRequest) {
  try {
    const serverChanges = await sendRequest(syncOps);
    await database.transaction(async transaction => {
      await acknowledgeSyncOps(transaction, syncOps);
      await applyServerChanges(transaction, serverChanges ?? {});
    });
  } catch (error) {
    if (!REJECTION_CODES.includes(error.code)) {
      throw error;
    }
    if (syncOps.length === 1) {
      await rejectSyncOp(database, syncOps[0].id, error.code);
      return;
    }
    const middleIndex = Math.floor(syncOps.length / 2);
    await sendSyncOps(database, syncOps.slice(0, middleIndex), sendRequest);
    await sendSyncOps(database, syncOps.slice(middleIndex), sendRequest);
  }
}
