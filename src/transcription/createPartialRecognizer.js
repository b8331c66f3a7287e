import { nanoid } from 'nanoid';

import { SAMPLES_PER_MS } from '@constants/audio';
import { getLastSegment } from '@database/segmentRepository';
import { coalesceCalls } from '@utils/coalesceCalls';

import { findPartialRange } from './findPartialRange';
import { labelSegments } from './labelSegments';
import { withTemporaryWav } from './temporaryWav';
import { extractRanges } from './timeRanges';

/**
 * Recognizes each finished utterance of the open chunk, and keeps the results
 * in `partialResults` of `store` until that chunk is transcribed.
 */
export function createPartialRecognizer({
  store,
  database,
  fileSystem,
  recognizer,
}) {
  let isEnabled = false;
  let openChunk = null;
  // A time in the encounter, since the end of a cut chunk starts the next one.
  let recognizedUntilMs = 0;

  function removeResults(shouldRemove) {
    const { partialResults } = store.getState();
    if (partialResults.some(shouldRemove)) {
      store.setState({
        partialResults: partialResults.filter(result => !shouldRemove(result)),
      });
    }
  }

  async function getPreviousSegment(encounterId) {
    const lastResult = store.getState().partialResults.at(-1);
    return lastResult?.encounterId === encounterId
      ? lastResult
      : getLastSegment(database, encounterId);
  }

  async function recognizeRange(chunk, range) {
    const { encounterId, language } = chunk;
    if (!(await recognizer.isLanguageAvailable(language))) {
      return [];
    }
    const segments = await withTemporaryWav(
      fileSystem,
      extractRanges(chunk.samples, [range]),
      filePath => recognizer.recognizeChunk({ filePath, language }),
    );
    return labelSegments(segments, {
      offsetMs: chunk.startSample / SAMPLES_PER_MS + range.startMs,
      language,
      previousSegment: await getPreviousSegment(encounterId),
    }).map(segment => ({ ...segment, id: nanoid(), encounterId }));
  }

  /** Returns false when the open chunk has nothing new to recognize. */
  async function recognizeNextRange() {
    const chunk = openChunk;
    const chunkStartMs = chunk.startSample / SAMPLES_PER_MS;
    const range = findPartialRange(
      chunk.energies,
      recognizedUntilMs - chunkStartMs,
    );
    if (!range) {
      return false;
    }
    // A failure loses nothing, because the whole chunk is decoded later.
    const results = await recognizeRange(chunk, range).catch(() => []);
    // A chunk that closed meanwhile may already be transcribed.
    if (chunk === openChunk) {
      recognizedUntilMs = chunkStartMs + range.endMs;
      store.setState(({ partialResults }) => ({
        partialResults: [...partialResults, ...results],
      }));
    }
    return true;
  }

  const recognizeNewSpeech = coalesceCalls(async () => {
    let hasMoreSpeech = true;
    while (hasMoreSpeech && isEnabled && openChunk) {
      hasMoreSpeech = await recognizeNextRange();
    }
  });

  return {
    setEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
    },

    /** Call whenever the open chunk has more samples, or is replaced. */
    updateOpenChunk(chunk) {
      openChunk = chunk;
      recognizeNewSpeech();
    },

    /** Resolves when the decode in progress has ended and its file is removed. */
    endCapture() {
      openChunk = null;
      recognizedUntilMs = 0;
      return recognizeNewSpeech();
    },

    /** A result that spans a cut belongs to the chunk that contains its midpoint. */
    removeResultsUntil({ encounterId, endMs }) {
      removeResults(
        result =>
          result.encounterId === encounterId &&
          (result.startMs + result.endMs) / 2 < endMs,
      );
    },

    removeResultsExcept(encounterId) {
      removeResults(result => result.encounterId !== encounterId);
    },
  };
}
