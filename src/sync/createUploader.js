import {
  listAllDraftRequests,
  listSourceEncounters,
} from '@database/draftRequestRepository';
import {
  listSyncOpGroups,
  MAX_SYNC_ATTEMPTS,
  recordSyncFailure,
} from '@database/syncOpRepository';

import { getRetryDelayMs } from './backoff';
import { uploadProfile } from './profileSync';
import { uploadEncounter } from './uploadEncounter';

const MAX_CONCURRENT_UPLOADS = 4;

/** The profile and the encounters that a draft is waiting for come first. */
async function listGroupsByPriority(database) {
  const urgentIds = new Set([null]);
  for (const { encounterId, type } of await listAllDraftRequests(database)) {
    const sources = await listSourceEncounters(database, encounterId, type);
    sources.forEach(({ id }) => urgentIds.add(id));
  }
  const groups = await listSyncOpGroups(database);
  return [
    ...groups.filter(group => urgentIds.has(group.encounterId)),
    ...groups.filter(group => !urgentIds.has(group.encounterId)),
  ];
}

/**
 * Decides when each group of SyncOps is uploaded. `onRecover` is called when
 * an upload succeeds after a failure.
 */
export function createUploader({ database, api, taskGroup, onRecover }) {
  const uploadsByEncounterId = new Map();
  const cancelBackoffByEncounterId = new Map();
  const failedEncounterIds = new Set();
  let pauseCount = 0;

  const startUploads = taskGroup.coalesceTask(async () => {
    // Listing the groups reads every SyncOp, and each acknowledgement calls this.
    if (uploadsByEncounterId.size === MAX_CONCURRENT_UPLOADS) {
      return;
    }
    const groups = await listGroupsByPriority(database);
    const freeSlotCount = MAX_CONCURRENT_UPLOADS - uploadsByEncounterId.size;
    groups.filter(isDue).slice(0, freeSlotCount).forEach(startUpload);
  });

  function isDue({ encounterId, attempts }) {
    // Retry resets `attempts`, which overrides the backoff.
    const isInBackoff =
      attempts > 0 && cancelBackoffByEncounterId.has(encounterId);
    return (
      pauseCount === 0 &&
      !isInBackoff &&
      attempts < MAX_SYNC_ATTEMPTS &&
      !uploadsByEncounterId.has(encounterId)
    );
  }

  function startUpload(group) {
    const upload = taskGroup
      .runTask(() => uploadGroup(group))
      .then(() => {
        uploadsByEncounterId.delete(group.encounterId);
        return startUploads();
      });
    uploadsByEncounterId.set(group.encounterId, upload);
  }

  async function uploadGroup({ encounterId, attempts }) {
    try {
      await (encounterId === null
        ? uploadProfile({ database, api })
        : uploadEncounter({ database, api }, encounterId));
      if (failedEncounterIds.delete(encounterId)) {
        await onRecover();
      }
    } catch (error) {
      // A request cancelled by going offline costs no attempt.
      if (!taskGroup.signal.aborted) {
        await handleFailure(encounterId, attempts + 1, error);
      }
    }
  }

  async function handleFailure(encounterId, attempts, error) {
    failedEncounterIds.add(encounterId);
    const delayMs = error.retryAfterMs ?? getRetryDelayMs(attempts);
    if (error.code === 'rate_limited') {
      pauseUploads(delayMs);
      return;
    }
    try {
      const errorCode = error.code ?? 'internal';
      await recordSyncFailure(database, { encounterId, attempts, errorCode });
      startBackoff(encounterId, delayMs);
    } catch {
      // On a full disk the attempt is not counted, and would repeat at once.
      pauseUploads(delayMs);
    }
  }

  function startBackoff(encounterId, delayMs) {
    cancelBackoffByEncounterId.get(encounterId)?.();
    const cancelBackoff = taskGroup.startTimer(delayMs, () => {
      cancelBackoffByEncounterId.delete(encounterId);
      startUploads();
    });
    cancelBackoffByEncounterId.set(encounterId, cancelBackoff);
  }

  function pauseUploads(delayMs) {
    pauseCount += 1;
    taskGroup.startTimer(delayMs, () => {
      pauseCount -= 1;
      startUploads();
    });
  }

  /** Resolves when no upload is running or due. */
  async function waitUntilIdle() {
    await startUploads();
    while (uploadsByEncounterId.size > 0) {
      await Promise.all(uploadsByEncounterId.values());
    }
  }

  return { startUploads, waitUntilIdle };
}
