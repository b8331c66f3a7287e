import {
  FULL_SCALE_AMPLITUDE,
  MAX_RECORDING_SAMPLE_COUNT,
  SAMPLES_PER_MS,
} from '@constants/audio';

import { createChunkCutter } from './createChunkCutter';
import { createChunkWriter } from './createChunkWriter';
import { createInterruptionDetector } from './createInterruptionDetector';

const PROGRESS_INTERVAL_SAMPLE_COUNT = 100 * SAMPLES_PER_MS;
const METER_MIN_DECIBELS = -65;
const METER_MAX_DECIBELS = -15;

/** Returns the level of the last two frames, from 0 to 1. */
function getLevel(energies) {
  const energy = Math.max(0, ...energies.slice(-2));
  const decibels = 10 * Math.log10(energy / FULL_SCALE_AMPLITUDE ** 2);
  const level =
    (decibels - METER_MIN_DECIBELS) / (METER_MAX_DECIBELS - METER_MIN_DECIBELS);
  return Math.min(1, Math.max(0, level));
}

/**
 * One continuous microphone stream, from Start or Resume to Pause or Stop.
 * `onHalt(kind)` asks the owner to stop it, once for each kind of notice.
 */
export function createCapture({
  services,
  database,
  firstChunk,
  isDecoding,
  onProgress,
  onChunkClosed,
  onHalt,
}) {
  const haltKinds = new Set();
  let reportedSample = firstChunk.startSample;

  function requestHalt(kind) {
    if (!haltKinds.has(kind)) {
      haltKinds.add(kind);
      onHalt(kind);
    }
  }

  const writer = createChunkWriter({
    services,
    database,
    onChunkClosed,
    onStorageFull: () => requestHalt('storageFull'),
  });
  const cutter = createChunkCutter(firstChunk, writer);
  const interruptionDetector = createInterruptionDetector({
    isDecoding,
    onInterruption: () => requestHalt('interrupted'),
  });

  function reportProgress() {
    reportedSample = cutter.getEndSample();
    const openChunk = cutter.getOpenChunk();
    onProgress({
      openChunk,
      elapsedMs: Math.floor(reportedSample / SAMPLES_PER_MS),
      level: getLevel(openChunk.energies),
    });
  }

  function handleSamples(samples) {
    if (samples.length === 0) {
      return;
    }
    const capacity = MAX_RECORDING_SAMPLE_COUNT - cutter.getEndSample();
    cutter.pushSamples(samples.subarray(0, capacity));
    if (
      cutter.getEndSample() - reportedSample >=
      PROGRESS_INTERVAL_SAMPLE_COUNT
    ) {
      reportProgress();
    }
    if (samples.length >= capacity) {
      requestHalt('durationLimit');
    }
    interruptionDetector.inspectSamples(samples);
  }

  return {
    getEndSample: cutter.getEndSample,

    async start() {
      await services.microphone.start(handleSamples);
      interruptionDetector.start();
    },

    switchLanguage(language) {
      cutter.closeOpenChunk(language);
      reportProgress();
    },

    /** Buffers that arrive before the microphone has stopped are still saved. */
    async stop() {
      interruptionDetector.stop();
      await services.microphone
        .stop()
        .catch(error =>
          console.warn(`microphone.stop failed: ${error.message}`),
        );
      cutter.closeOpenChunk();
      await writer.waitForWrites();
    },
  };
}
