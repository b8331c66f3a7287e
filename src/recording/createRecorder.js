import { Mutex } from 'async-mutex';

import { SAMPLES_PER_MS } from '@constants/audio';
import {
  LOW_STORAGE_BYTES,
  MIN_STORAGE_TO_START_BYTES,
} from '@constants/storage';
import {
  createEncounter,
  deleteEncounter,
  getEncounter,
  updateEncounter,
} from '@database/encounterRepository';
import { SpeechError } from '@transcription/SpeechError';

import { getDurationSec, recoverOpenChunks } from './chunkFiles';
import { IDLE_STATE } from './recorderState';
import {
  finishInactiveEncounter,
  getNextChunkPosition,
  isResumable,
} from './recordingTransitions';

function logFailure(error) {
  console.warn(`recorder failed: ${error.message}`);
}

/** The recording state machine. Its commands run one at a time, in call order. */
export function createRecorder({
  services,
  database,
  store,
  captureController,
  partialRecognizer,
  drainQueue,
}) {
  const storage = { database, fileSystem: services.fileSystem };
  const mutex = new Mutex();
  let captureStop = Promise.resolve();

  const serializeCommand =
    command =>
    (...parameters) =>
      mutex.runExclusive(async () => {
        await captureStop;
        return command(...parameters);
      });

  const isCurrent = encounterId => store.getState().encounterId === encounterId;
  const isRecording = () => store.getState().status === 'recording';

  async function checkStorage() {
    const freeBytes = await services.deviceInfo.getFreeStorageBytes();
    if (freeBytes < MIN_STORAGE_TO_START_BYTES) {
      return 'insufficient';
    }
    return freeBytes < LOW_STORAGE_BYTES ? 'low' : 'sufficient';
  }

  async function assertCanRecord(encounterId) {
    const currentId = store.getState().encounterId;
    if (currentId !== null && currentId !== encounterId) {
      throw new SpeechError(
        'already_recording',
        `encounter ${currentId} is not stopped`,
      );
    }
    if ((await checkStorage()) === 'insufficient') {
      throw new SpeechError(
        'storage_insufficient',
        `free storage is below ${MIN_STORAGE_TO_START_BYTES} bytes`,
      );
    }
  }

  async function startRecording(encounter) {
    const position = await getNextChunkPosition(database, encounter);
    const language = store.getState().activeLanguage ?? position.language;
    await captureController.startCapture({
      firstChunk: { ...position, language },
      onProgress: progress => store.setState(progress),
      onHalt: kind => serializeCommand(haltRecording)(encounter.id, kind),
    });
    store.setState({
      encounterId: encounter.id,
      status: 'recording',
      activeLanguage: language,
      elapsedMs: Math.floor(position.startSample / SAMPLES_PER_MS),
      notice: null,
    });
  }

  async function startEncounter(fields) {
    await assertCanRecord(null);
    const encounter = await createEncounter(database, fields);
    try {
      await startRecording(encounter);
    } catch (error) {
      await deleteEncounter(database, encounter.id);
      throw error;
    }
    return encounter.id;
  }

  async function resumeRecording(encounterId) {
    if (isCurrent(encounterId) && isRecording()) {
      return;
    }
    await assertCanRecord(encounterId);
    await recoverOpenChunks(storage, encounterId);
    const encounter = await getEncounter(database, encounterId);
    if (!encounter || !(isCurrent(encounterId) || isResumable(encounter))) {
      throw new Error(`encounter ${encounterId} is not paused on this device`);
    }
    await startRecording(encounter);
    await updateEncounter(database, encounterId, {
      status: 'recording',
      endedAt: null,
    });
  }

  async function pauseRecording() {
    if (!isRecording()) {
      return;
    }
    store.setState({ status: 'paused', level: 0 });
    await captureController.stopCapture();
    await updateEncounter(database, store.getState().encounterId, {
      status: 'paused',
    });
  }

  function clearNotice(encounterId) {
    if (store.getState().notice?.encounterId === encounterId) {
      store.setState({ notice: null });
    }
  }

  async function finishCurrentEncounter(encounterId) {
    const changes = { status: 'transcribing', endedAt: database.getNowMs() };
    if (isRecording()) {
      changes.durationSec = getDurationSec(captureController.getEndSample());
      // Only the next command waits for this, since a decode can delay it for seconds.
      captureStop = captureController.stopCapture().catch(logFailure);
    }
    store.setState(IDLE_STATE);
    await updateEncounter(database, encounterId, changes);
  }

  async function stopRecording(encounterId) {
    clearNotice(encounterId);
    await (isCurrent(encounterId)
      ? finishCurrentEncounter(encounterId)
      : finishInactiveEncounter(storage, encounterId));
    drainQueue();
  }

  async function haltRecording(encounterId, kind) {
    const isActive = isCurrent(encounterId) && isRecording();
    if (kind === 'interrupted' && !isActive) {
      return;
    }
    // A full disk can fail either step. The encounter then offers Resume or Stop.
    if (isActive) {
      await pauseRecording().catch(logFailure);
    }
    if (kind !== 'interrupted') {
      await stopRecording(encounterId).catch(logFailure);
    }
    store.setState({ notice: { kind, encounterId } });
    // iOS does not vibrate until the microphone has stopped.
    services.vibration.vibrate();
  }

  /** Ends the recording of an encounter that is being deleted. */
  async function discardRecording(encounterId) {
    clearNotice(encounterId);
    if (isCurrent(encounterId)) {
      store.setState(IDLE_STATE);
      await captureController.stopCapture();
    }
    partialRecognizer.removeResultsUntil({ encounterId, endMs: Infinity });
  }

  /** Not serialized, so that the chunk is cut at the sample of the tap. */
  function setActiveLanguage(language) {
    const { status, activeLanguage } = store.getState();
    if (status !== 'idle' && language !== activeLanguage) {
      store.setState({ activeLanguage: language });
      captureController.switchLanguage(language);
    }
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    checkStorage,
    setActiveLanguage,
    setPartialResultsEnabled: partialRecognizer.setEnabled,
    dismissNotice: () => store.setState({ notice: null }),
    startEncounter: serializeCommand(startEncounter),
    pause: serializeCommand(pauseRecording),
    resume: serializeCommand(resumeRecording),
    stop: serializeCommand(stopRecording),
    discard: serializeCommand(discardRecording),
  };
}
