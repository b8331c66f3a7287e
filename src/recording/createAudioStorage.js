import { Mutex } from 'async-mutex';

import {
  deleteTranscribedChunks,
  discardUntranscribedChunks,
  findEncounterIdsWithoutAudio,
  findFinalizedEncounterIds,
  listChunks,
} from '@database/audioChunkRepository';
import { deleteEncounter, getEncounter } from '@database/encounterRepository';
import { getUser } from '@database/userRepository';
import { TEMPORARY_WAV_PREFIX } from '@transcription/temporaryWav';
import {
  getAudioDirectory,
  getChunkPath,
  getEncounterDirectory,
} from '@utils/audioPaths';
import { coalesceCalls } from '@utils/coalesceCalls';
import { listNamesIfPresent } from '@utils/files';

/** Removes audio files: on request, and when another device deletes or finalizes an encounter. */
export function createAudioStorage({
  database,
  fileSystem,
  recorder,
  drainQueue,
}) {
  let unsubscribeFromDatabase = null;

  const listStoredEncounterIds = () =>
    listNamesIfPresent(fileSystem, getAudioDirectory(fileSystem));

  /** Safe during a recording, because a chunk's row exists before its directory does. */
  async function removeOrphanedDirectories(encounterIds) {
    for (const id of await findEncounterIdsWithoutAudio(
      database,
      encounterIds,
    )) {
      await fileSystem.remove(getEncounterDirectory(fileSystem, id));
    }
  }

  /** A decode in progress removes its own file. */
  async function removeTemporaryFiles() {
    const { temporaryDirectory } = fileSystem;
    for (const name of await listNamesIfPresent(
      fileSystem,
      temporaryDirectory,
    )) {
      if (!name.startsWith(TEMPORARY_WAV_PREFIX)) {
        await fileSystem.remove(`${temporaryDirectory}/${name}`);
      }
    }
  }

  async function removeChunks(encounterId, includeUntranscribed) {
    // The rows change first, so that the queue never selects a chunk with no file.
    const removedChunks = await database.transaction(async transaction => {
      const chunks = await listChunks(transaction, encounterId);
      await deleteTranscribedChunks(transaction, encounterId);
      if (includeUntranscribed) {
        await discardUntranscribedChunks(transaction, encounterId);
      }
      return chunks.filter(chunk =>
        includeUntranscribed ? chunk.isClosed : chunk.transcribed,
      );
    });
    for (const chunk of removedChunks) {
      await fileSystem.remove(getChunkPath(fileSystem, chunk));
    }
    await removeOrphanedDirectories([encounterId]);
  }

  async function removeObsoleteAudio() {
    const { encounterId } = recorder.getState();
    if (encounterId && !(await getEncounter(database, encounterId))) {
      await recorder.discard(encounterId);
    }
    const encounterIds = await listStoredEncounterIds();
    await removeOrphanedDirectories(encounterIds);
    if ((await getUser(database))?.autoDeleteAudio) {
      for (const id of await findFinalizedEncounterIds(
        database,
        encounterIds,
      )) {
        await removeChunks(id, false);
      }
    }
  }

  // Removals run one at a time, since the phone rejects two removals of one path.
  const mutex = new Mutex();

  const requestCleanup = coalesceCalls(async () => {
    if (unsubscribeFromDatabase) {
      await mutex
        .runExclusive(removeObsoleteAudio)
        .catch(error => console.warn(`audio cleanup failed: ${error.message}`));
    }
  });

  return {
    deleteEncounter: encounterId =>
      mutex.runExclusive(async () => {
        await recorder.discard(encounterId);
        await deleteEncounter(database, encounterId);
        await removeOrphanedDirectories([encounterId]);
        await removeTemporaryFiles();
      }),

    deleteAudio: (encounterId, { includeUntranscribed = false } = {}) =>
      mutex.runExclusive(async () => {
        await removeChunks(encounterId, includeUntranscribed);
        await removeTemporaryFiles();
        drainQueue();
      }),

    start() {
      unsubscribeFromDatabase = database.subscribe(tableNames => {
        if (tableNames.has('encounters') || tableNames.has('notes')) {
          requestCleanup();
        }
      });
      return requestCleanup();
    },

    /** Resolves when the cleanup in progress has ended. */
    stop() {
      unsubscribeFromDatabase?.();
      unsubscribeFromDatabase = null;
      return requestCleanup();
    },
  };
}
