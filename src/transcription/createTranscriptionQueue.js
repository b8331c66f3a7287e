import {
  getNextPendingChunk,
  listPendingChunkLanguages,
  resetFailedChunks,
} from '@database/audioChunkRepository';
import { listEncountersRecordedHere } from '@database/encounterRepository';
import { coalesceCalls } from '@utils/coalesceCalls';

import { createBackgroundThrottle } from './createBackgroundThrottle';
import { filterAvailableLanguages } from './filterAvailableLanguages';
import { transcribeChunk } from './transcribeChunk';
import { updateTranscriptionStatus } from './transcriptionStatus';

const STORAGE_RETRY_DELAY_MS = 30000;

/**
 * Transcribes the pending chunks whose model is installed, oldest first and one
 * at a time. `isCapturing(encounterId)` is true while more chunks can arrive.
 */
export function createTranscriptionQueue({
  services: { appState, fileSystem },
  database,
  recognizer,
  isCapturing,
  onChunkTranscribed,
}) {
  const throttle = createBackgroundThrottle(appState);
  let isStopped = false;
  let retryTimer = null;

  async function updateStatuses(missingLanguages) {
    const encounters = await listEncountersRecordedHere(database, [
      'captured',
      'transcribing',
    ]);
    for (const { id } of encounters) {
      if (!isCapturing(id)) {
        await updateTranscriptionStatus(database, id, missingLanguages);
      }
    }
  }

  /** Returns false when no chunk can be transcribed now. */
  async function processNextChunk() {
    const languages = await listPendingChunkLanguages(database);
    const availableLanguages = await filterAvailableLanguages(
      recognizer,
      languages,
    );
    await updateStatuses(
      languages.filter(language => !availableLanguages.includes(language)),
    );

    const chunk = await getNextPendingChunk(database, availableLanguages);
    if (!chunk) {
      return false;
    }
    await throttle.waitForDelay();
    if (isStopped) {
      return false;
    }
    const startedAt = Date.now();
    if (await transcribeChunk({ database, fileSystem, recognizer }, chunk)) {
      onChunkTranscribed(chunk);
    }
    throttle.recordDecode(Date.now() - startedAt);
    return true;
  }

  /** Resolves when no chunk can be transcribed now. Never rejects. */
  const drainQueue = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    try {
      let hasMoreChunks = true;
      while (hasMoreChunks && !isStopped) {
        hasMoreChunks = await processNextChunk();
      }
    } catch (error) {
      console.warn(`transcription queue failed: ${error.message}`);
      retryTimer = setTimeout(drainQueue, STORAGE_RETRY_DELAY_MS);
    }
  });

  return {
    drainQueue,

    async retryFailedChunks(encounterId) {
      await database.transaction(async transaction => {
        await resetFailedChunks(transaction, encounterId);
        // On another device there are no chunks to derive the status from.
        const languages = await listPendingChunkLanguages(
          transaction,
          encounterId,
        );
        if (languages.length > 0) {
          await updateTranscriptionStatus(transaction, encounterId);
        }
      });
      drainQueue();
    },

    /** Waits for the decode in progress, and saves its result. */
    async stop() {
      isStopped = true;
      throttle.cancelDelay();
      await drainQueue();
      // That decode may have started another delay.
      throttle.cancelDelay();
    },
  };
}
