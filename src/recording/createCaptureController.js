import { SpeechError } from '@transcription/SpeechError';

import { recoverOpenChunks } from './chunkFiles';
import { createCapture } from './createCapture';
import { createSharedBackgroundTask } from './createSharedBackgroundTask';

/**
 * Runs one capture at a time, and connects it to the background task, the
 * partial results and the transcription queue.
 */
export function createCaptureController({
  services,
  database,
  recognizer,
  partialRecognizer,
  drainQueue,
  getNotificationText,
}) {
  const { fileSystem } = services;
  const backgroundTask = createSharedBackgroundTask(
    services.backgroundTask,
    getNotificationText,
  );
  let capture = null;
  let encounterId = null;

  async function startMicrophone(nextCapture) {
    await backgroundTask.acquire();
    try {
      await nextCapture.start();
    } catch (error) {
      await backgroundTask.release();
      throw error;
    }
  }

  return {
    /** True until the last chunk of the encounter's capture is closed. */
    isCapturing: id => id === encounterId,
    getEndSample: () => capture.getEndSample(),
    switchLanguage: language => capture?.switchLanguage(language),

    async startCapture({ firstChunk, onProgress, onHalt }) {
      const nextCapture = createCapture({
        services,
        database,
        firstChunk,
        isDecoding: recognizer.isDecoding,
        onChunkClosed: drainQueue,
        onHalt,
        onProgress({ openChunk, ...progress }) {
          if (capture === nextCapture) {
            partialRecognizer.updateOpenChunk(openChunk);
            onProgress(progress);
          }
        },
      });
      try {
        await startMicrophone(nextCapture);
      } catch (error) {
        throw new SpeechError(
          'microphone_unavailable',
          `capture did not start: ${error.message}`,
        );
      }
      capture = nextCapture;
      encounterId = firstChunk.encounterId;
      partialRecognizer.removeResultsExcept(encounterId);
    },

    async stopCapture() {
      const stoppingCapture = capture;
      if (!stoppingCapture) {
        return;
      }
      capture = null;
      partialRecognizer.endCapture();
      try {
        await stoppingCapture.stop();
        await recoverOpenChunks({ database, fileSystem }, encounterId);
      } finally {
        encounterId = null;
        // Without the task, a locked phone would suspend the remaining transcription.
        drainQueue().then(backgroundTask.release);
      }
    },
  };
}
