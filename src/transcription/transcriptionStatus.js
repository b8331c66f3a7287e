import {
  countFailedChunks,
  listPendingChunkLanguages,
} from '@database/audioChunkRepository';
import { getEncounter, updateEncounter } from '@database/encounterRepository';

const STOPPED_STATUSES = ['captured', 'transcribing', 'ready'];

function getStatus(pendingLanguages, missingLanguages) {
  if (pendingLanguages.length === 0) {
    return 'ready';
  }
  return pendingLanguages.every(language => missingLanguages.includes(language))
    ? 'captured'
    : 'transcribing';
}

/**
 * Derives the status of a stopped encounter from its chunks. `missingLanguages`
 * have no installed speech model.
 */
export function updateTranscriptionStatus(
  db,
  encounterId,
  missingLanguages = [],
) {
  return db.transaction(async transaction => {
    const encounter = await getEncounter(transaction, encounterId);
    if (!STOPPED_STATUSES.includes(encounter?.status)) {
      return;
    }
    const pendingLanguages = await listPendingChunkLanguages(
      transaction,
      encounterId,
    );
    await updateEncounter(transaction, encounterId, {
      status: getStatus(pendingLanguages, missingLanguages),
      failedChunkCount: await countFailedChunks(transaction, encounterId),
    });
  });
}
