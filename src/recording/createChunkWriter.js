import { MIN_STORAGE_TO_CONTINUE_BYTES } from '@constants/storage';
import { getChunkPath } from '@utils/audioPaths';
import { getSampleBytes } from '@utils/wav';

import { closeChunkFile, openChunkFile } from './chunkFiles';

/**
 * Writes chunks in call order. No method waits for storage, because on the phone
 * a write can be queued behind a decode for seconds.
 */
export function createChunkWriter({
  services: { deviceInfo, fileSystem },
  database,
  onChunkClosed,
  onStorageFull,
}) {
  let lastWrite = Promise.resolve();
  let hasFailed = false;

  function enqueueWrite(write) {
    lastWrite = lastWrite
      // A write after a failed one would leave a gap in the audio.
      .then(() => (hasFailed ? undefined : write()))
      .catch(() => {
        hasFailed = true;
        onStorageFull();
      });
  }

  async function checkFreeStorage() {
    // A failed measurement is no reason to stop a recording.
    const freeBytes = await deviceInfo
      .getFreeStorageBytes()
      .catch(() => Infinity);
    if (freeBytes < MIN_STORAGE_TO_CONTINUE_BYTES) {
      onStorageFull();
    }
  }

  return {
    openChunk(chunk) {
      enqueueWrite(() => openChunkFile({ database, fileSystem }, chunk));
    },

    appendSamples(chunk, samples) {
      enqueueWrite(() =>
        fileSystem.appendFile(
          getChunkPath(fileSystem, chunk),
          getSampleBytes(samples),
        ),
      );
    },

    closeChunk(chunk, sampleCount) {
      enqueueWrite(async () => {
        await closeChunkFile({ database, fileSystem }, chunk, sampleCount);
        await checkFreeStorage();
        onChunkClosed();
      });
    },

    waitForWrites: () => lastWrite,
  };
}
