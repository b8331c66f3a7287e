import {
  completeDraftRequests,
  requeueFailedDraftRequests,
  setDraftRequestStatus,
} from '@database/draftRequestRepository';

import { applyServerChanges } from './applyServerChanges';
import { claimDraftRequests } from './claimDraftRequests';
import { enqueueWholeEncounter } from './reupload';

// The model has not failed, so these are sent again without a tap on Retry.
const TRANSIENT_ERROR_CODES = [
  'database_unavailable',
  'draft_pending',
  'encounter_not_ready',
  'internal',
  'invalid_response',
  'network',
  'timeout',
  'unauthorized',
];

export function createDraftSender({ database, api, taskGroup, deviceInfo }) {
  const requeueRequests = errorCodes =>
    taskGroup.runTask(() => requeueFailedDraftRequests(database, errorCodes));

  async function handleFailure({ requestId, encounterId }, error) {
    if (error.code === 'not_found') {
      await enqueueWholeEncounter(database, encounterId);
    }
    await setDraftRequestStatus(database, requestId, {
      status: 'failed',
      errorCode: error.code ?? 'internal',
    });
    if (error.retryAfterMs) {
      taskGroup.startTimer(error.retryAfterMs, () =>
        requeueRequests([error.code]),
      );
    }
  }

  async function sendRequest(request) {
    try {
      const timeZone = deviceInfo.getTimeZone();
      const note = await api.notes.draftNote({ ...request, timeZone });
      await database.transaction(async transaction => {
        await applyServerChanges(transaction, { notes: [note] });
        // The reply can be a stored note, which has another `modelRequestId`.
        await completeDraftRequests(transaction, [request.requestId]);
      });
    } catch (error) {
      if (!taskGroup.signal.aborted) {
        await handleFailure(request, error);
      }
    }
  }

  return {
    sendDueRequests: taskGroup.coalesceTask(async () => {
      for (const request of await claimDraftRequests(database)) {
        taskGroup.runTask(() => sendRequest(request));
      }
    }),
    retryTransientFailures: () => requeueRequests(TRANSIENT_ERROR_CODES),
  };
}
