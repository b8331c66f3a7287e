import { nanoid } from 'nanoid';

import { SAMPLE_RATE, SAMPLES_PER_MS } from '@constants/audio';
import {
  FRAME_SAMPLE_COUNT,
  measureFrameEnergies,
} from '@transcription/frameEnergy';
import { buildChunkFilePath } from '@utils/audioPaths';

import { findCutTimeMs, MAX_CHUNK_MS } from './findCutTime';

const MAX_CHUNK_SAMPLE_COUNT = MAX_CHUNK_MS * SAMPLES_PER_MS;
const APPEND_SAMPLE_COUNT = SAMPLE_RATE;

function createChunk({ encounterId, index, startSample, language }) {
  return {
    id: nanoid(),
    encounterId,
    index,
    filePath: buildChunkFilePath(encounterId, index),
    startSample,
    language,
    samples: new Int16Array(MAX_CHUNK_SAMPLE_COUNT),
    sampleCount: 0,
    appendedSampleCount: 0,
    energies: [],
  };
}

function addSamples(chunk, samples) {
  chunk.samples.set(samples, chunk.sampleCount);
  chunk.sampleCount += samples.length;
  const measuredSampleCount = chunk.energies.length * FRAME_SAMPLE_COUNT;
  chunk.energies.push(
    ...measureFrameEnergies(
      chunk.samples.subarray(measuredSampleCount, chunk.sampleCount),
    ),
  );
}

/**
 * Cuts a stream of samples into chunks and passes them to `writer`. `firstChunk`
 * is `{encounterId, index, startSample, language}`.
 */
export function createChunkCutter(firstChunk, writer) {
  let chunk = createChunk(firstChunk);

  function flushSamples() {
    const { samples, appendedSampleCount, sampleCount } = chunk;
    if (sampleCount === appendedSampleCount) {
      return;
    }
    if (appendedSampleCount === 0) {
      writer.openChunk(chunk);
    }
    writer.appendSamples(
      chunk,
      samples.subarray(appendedSampleCount, sampleCount),
    );
    chunk.appendedSampleCount = sampleCount;
  }

  /**
   * The samples after `sampleCount` are already in the old chunk's file, whose
   * header will exclude them. They are saved in the next chunk first, so a
   * crash between the two steps loses none.
   */
  function cutChunk(sampleCount, nextLanguage) {
    flushSamples();
    const oldChunk = chunk;
    const isEmpty = sampleCount === 0;
    chunk = createChunk({
      encounterId: oldChunk.encounterId,
      index: isEmpty ? oldChunk.index : oldChunk.index + 1,
      startSample: oldChunk.startSample + sampleCount,
      language: nextLanguage,
    });
    addSamples(
      chunk,
      oldChunk.samples.subarray(sampleCount, oldChunk.sampleCount),
    );
    flushSamples();
    if (!isEmpty) {
      writer.closeChunk(oldChunk, sampleCount);
    }
  }

  return {
    getOpenChunk: () => chunk,
    getEndSample: () => chunk.startSample + chunk.sampleCount,

    pushSamples(samples) {
      let remainingSamples = samples;
      while (remainingSamples.length > 0) {
        const capacity = MAX_CHUNK_SAMPLE_COUNT - chunk.sampleCount;
        addSamples(chunk, remainingSamples.subarray(0, capacity));
        remainingSamples = remainingSamples.subarray(capacity);
        if (chunk.sampleCount === MAX_CHUNK_SAMPLE_COUNT) {
          const cutMs = findCutTimeMs(chunk.energies);
          cutChunk(cutMs * SAMPLES_PER_MS, chunk.language);
        }
      }
      if (
        chunk.sampleCount - chunk.appendedSampleCount >=
        APPEND_SAMPLE_COUNT
      ) {
        flushSamples();
      }
    },

    /** Closes the open chunk at its last sample. */
    closeOpenChunk(nextLanguage = chunk.language) {
      cutChunk(chunk.sampleCount, nextLanguage);
    },
  };
}
