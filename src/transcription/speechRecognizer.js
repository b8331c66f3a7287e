import { Mutex } from 'async-mutex';

import { SAMPLES_PER_MS } from '@constants/audio';
import { countWords } from '@utils/countWords';
import { getBaseLanguage } from '@utils/languageTags';
import { decodeWav } from '@utils/wav';

import { findUtterances } from './findUtterances';
import { measureFrameEnergies } from './frameEnergy';
import { createModelCache } from './models/createModelCache';
import { getModelDirectory, listInstalledModels } from './models/modelFiles';
import { selectModel } from './models/selectModel';
import { segmentWithoutTimestamps } from './segmentWithoutTimestamps';
import {
  hasTokenTimestamps,
  segmentWithTimestamps,
} from './segmentWithTimestamps';
import { withTemporaryWav } from './temporaryWav';
import { extractRanges, getTotalDurationMs, padRanges } from './timeRanges';

// Silence further than this from an utterance is not decoded. Moonshine drops
// the speech that follows a long pause, and some models invent text on silence.
const UTTERANCE_PADDING_MS = 600;

// Whisper describes sounds in brackets, such as "[BLANK_AUDIO]".
const SOUND_DESCRIPTIONS = /\s*\[[^\]]*\]/g;

function cleanSegments(segments) {
  return segments
    .map(({ startMs, endMs, text }) => ({
      startMs: Math.round(startMs),
      endMs: Math.round(endMs),
      text: text.replace(SOUND_DESCRIPTIONS, '').trim(),
    }))
    .filter(({ text }) => countWords(text) > 0);
}

/** The real Recognizer. `engine` is sherpa-onnx: the phone's binding or Node's. */
export function createSpeechRecognizer({ engine, fileSystem }) {
  const modelCache = createModelCache(engine);
  // One decode at a time, so that the cache never releases a model in use.
  const mutex = new Mutex();

  async function findInstalledModel(language) {
    return selectModel(await listInstalledModels(fileSystem), language);
  }

  async function loadModel(language) {
    const model = await findInstalledModel(language);
    if (!model) {
      throw new Error(`no speech model is installed for language ${language}`);
    }
    return modelCache.loadModel({
      modelDirectory: getModelDirectory(fileSystem, model),
      modelType: model.modelType,
      language: getBaseLanguage(language),
    });
  }

  async function recognizeChunk({ filePath, language }) {
    const samples = decodeWav(await fileSystem.readFile(filePath));
    const utterances = findUtterances(measureFrameEnergies(samples));
    if (utterances.length === 0) {
      return [];
    }

    const { transcribeFile } = await loadModel(language);
    const durationMs = samples.length / SAMPLES_PER_MS;
    const ranges = padRanges(utterances, UTTERANCE_PADDING_MS, durationMs);
    const result = await (getTotalDurationMs(ranges) === durationMs
      ? transcribeFile(filePath)
      : withTemporaryWav(
          fileSystem,
          extractRanges(samples, ranges),
          transcribeFile,
        ));

    return cleanSegments(
      hasTokenTimestamps(result)
        ? segmentWithTimestamps(result, ranges)
        : segmentWithoutTimestamps(result.text, utterances),
    );
  }

  return {
    recognizeChunk: request =>
      mutex.runExclusive(() => recognizeChunk(request)),
    isLanguageAvailable: async language =>
      (await findInstalledModel(language)) !== null,
  };
}
