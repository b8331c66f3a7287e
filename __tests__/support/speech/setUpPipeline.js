import { SAMPLE_RATE } from '@constants/audio';
import { listChunks } from '@database/audioChunkRepository';
import { getEncounter } from '@database/encounterRepository';
import { openDatabase } from '@database/openDatabase';
import { listSegments } from '@database/segmentRepository';
import { createSpeechPipeline } from '@recording/createSpeechPipeline';
import { getChunkPath } from '@utils/audioPaths';
import { concatenateSamples } from '@utils/concatenateSamples';
import { decodeWav } from '@utils/wav';

import { createScriptedRecognizer } from '../../../dev/speech/createScriptedRecognizer';
import { synthesizeScriptedAudio } from '../../../dev/speech/scriptedAudio';
import { SCRIPTED_VISIT } from '../../../dev/speech/scriptedVisit';
import { createTestServices } from '../createTestServices';
import { buildEncounterInput } from '../factories';

/** The stand-ins do no I/O, so this runs all work that is not waiting for a timer. */
export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

export function getScriptedTexts(
  lineCount,
  { firstLineIndex = 0, language = 'en' } = {},
) {
  return SCRIPTED_VISIT.slice(firstLineIndex, firstLineIndex + lineCount).map(
    line => line[language],
  );
}

/** Blocks each call of `object[methodName]` until the returned function is called. */
export function blockCalls(object, methodName) {
  const method = object[methodName];
  let unblock;
  const blocker = new Promise(resolve => {
    unblock = resolve;
  });
  object[methodName] = async (...parameters) => {
    await blocker;
    return method(...parameters);
  };
  return () => {
    unblock();
    return flushPromises();
  };
}

function createHelpers({ services, database, recorder }) {
  const { fileSystem, microphone } = services;

  const startEncounter = overrides =>
    recorder.startEncounter(buildEncounterInput(overrides));

  async function playSamples(samples) {
    for (let offset = 0; offset < samples.length; offset += SAMPLE_RATE / 4) {
      microphone.emitSamples(
        samples.subarray(offset, offset + SAMPLE_RATE / 4),
      );
    }
    await flushPromises();
  }

  const playLines = (lineCount, firstLineIndex) =>
    playSamples(synthesizeScriptedAudio({ lineCount, firstLineIndex }));

  async function stopEncounter(encounterId) {
    await recorder.stop(encounterId);
    await flushPromises();
  }

  const readChunkSamples = async chunk =>
    decodeWav(await fileSystem.readFile(getChunkPath(fileSystem, chunk)));

  return {
    startEncounter,
    playSamples,
    playLines,
    stopEncounter,
    getEncounter: encounterId => getEncounter(database, encounterId),
    getStatus: async encounterId =>
      (await getEncounter(database, encounterId)).status,
    listTexts: async encounterId =>
      (await listSegments(database, encounterId)).map(({ text }) => text),

    async recordEncounter(lineCount, overrides) {
      const encounterId = await startEncounter(overrides);
      await playLines(lineCount);
      await stopEncounter(encounterId);
      return encounterId;
    },

    async readStoredSamples(encounterId) {
      const chunks = await listChunks(database, encounterId);
      return concatenateSamples(
        await Promise.all(chunks.map(readChunkSamples)),
      );
    },
  };
}

async function startPipeline({ api, ...overrides } = {}) {
  const services = createTestServices(overrides);
  services.recognizer =
    overrides.recognizer ?? createScriptedRecognizer(services);
  const database = await openDatabase({
    connection: await services.database.open(),
  });
  const pipeline = createSpeechPipeline({
    services,
    database,
    api,
    getNotificationText: () => ({ title: 'Windrow', description: 'Recording' }),
  });
  await pipeline.start();
  await flushPromises();

  return {
    ...pipeline,
    ...createHelpers({ services, database, recorder: pipeline.recorder }),
    services,
    database,

    /** Abandons this pipeline, as a kill does, and starts another on the same storage. */
    async relaunch(nextOverrides) {
      await flushPromises();
      jest.clearAllTimers();
      const { database: databaseService, fileSystem } = services;
      return startPipeline({
        api,
        database: databaseService,
        fileSystem,
        ...nextOverrides,
      });
    },
  };
}

/** Installs fake timers for each test, and returns the function that starts a pipeline. */
export function setUpPipeline() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => {
    jest.clearAllTimers();
    jest.restoreAllMocks();
  });
  return startPipeline;
}
