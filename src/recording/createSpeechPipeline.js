import { createPartialRecognizer } from '@transcription/createPartialRecognizer';
import { createTranscriptionQueue } from '@transcription/createTranscriptionQueue';
import { createSpeechModels } from '@transcription/models/createSpeechModels';
import { monitorDecoding } from '@transcription/monitorDecoding';

import { createAudioStorage } from './createAudioStorage';
import { createCaptureController } from './createCaptureController';
import { createRecorder } from './createRecorder';
import { createRecorderStore } from './recorderState';
import { recoverRecordings } from './recordingTransitions';

/** Connects everything between the microphone and the stored segments. */
export function createSpeechPipeline({
  services,
  database,
  api,
  getNotificationText,
}) {
  const { fileSystem } = services;
  const store = createRecorderStore();
  const recognizer = monitorDecoding(services.recognizer);
  const partialRecognizer = createPartialRecognizer({
    store,
    database,
    fileSystem,
    recognizer,
  });
  const transcriptionQueue = createTranscriptionQueue({
    services,
    database,
    recognizer,
    isCapturing: encounterId => captureController.isCapturing(encounterId),
    onChunkTranscribed: partialRecognizer.removeResultsUntil,
  });
  const { drainQueue } = transcriptionQueue;
  const captureController = createCaptureController({
    services,
    database,
    recognizer,
    partialRecognizer,
    drainQueue,
    getNotificationText,
  });
  const recorder = createRecorder({
    services,
    database,
    store,
    captureController,
    partialRecognizer,
    drainQueue,
  });
  const audioStorage = createAudioStorage({
    database,
    fileSystem,
    recorder,
    drainQueue,
  });
  const speechModels = createSpeechModels({
    services,
    api,
    onModelsChanged: drainQueue,
  });

  return {
    recorder,
    transcriptionQueue,
    speechModels,
    audioStorage,

    async start() {
      // On a full disk the app must still open. Resume and Stop repeat the recovery.
      await recoverRecordings({ database, fileSystem }).catch(error =>
        console.warn(`recording recovery failed: ${error.message}`),
      );
      await audioStorage.start();
      drainQueue();
    },

    /** After this resolves, nothing in the pipeline uses the database. */
    async stop() {
      await Promise.allSettled([
        transcriptionQueue.stop(),
        recorder.pause(),
        audioStorage.stop(),
        speechModels.stop(),
      ]);
      await partialRecognizer.endCapture();
    },
  };
}
