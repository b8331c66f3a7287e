import { MIN_DRAFT_WORD_COUNT } from '@constants/limits';
import {
  listAllDraftRequests,
  listSourceEncounters,
  setDraftRequestStatus,
} from '@database/draftRequestRepository';
import { countTranscriptWords } from '@database/segmentRepository';
import { listSyncOpsBeforeDraft } from '@database/syncOpRepository';

async function getNextState(transaction, { encounterId, type, noteId }) {
  const sources = await listSourceEncounters(transaction, encounterId, type);
  if (sources.some(({ status }) => status !== 'ready')) {
    return { status: 'queued' };
  }
  const sourceIds = sources.map(({ id }) => id);
  const wordCount = await countTranscriptWords(transaction, sourceIds);
  if (wordCount < MIN_DRAFT_WORD_COUNT) {
    return { status: 'failed', errorCode: 'transcript_too_short' };
  }
  const syncOps = await listSyncOpsBeforeDraft(transaction, sources, noteId);
  const failedOp = syncOps.find(({ lastError }) => lastError);
  if (failedOp) {
    return { status: 'failed', errorCode: failedOp.lastError };
  }
  return { status: syncOps.length > 0 ? 'queued' : 'drafting' };
}

/**
 * Marks as `drafting`, and returns, the queued requests whose whole transcript
 * the server has. Marks as `failed` those that cannot be sent.
 */
export function claimDraftRequests(database) {
  return database.transaction(async transaction => {
    const requests = await listAllDraftRequests(transaction);
    const claimedRequests = [];
    for (const request of requests.filter(row => row.status === 'queued')) {
      const state = await getNextState(transaction, request);
      if (state.status !== 'queued') {
        await setDraftRequestStatus(transaction, request.requestId, state);
      }
      if (state.status === 'drafting') {
        claimedRequests.push(request);
      }
    }
    return claimedRequests;
  });
}
