import * as fc from 'fast-check';

import { SAMPLE_RATE, SAMPLES_PER_MS } from '@constants/audio';
import { listChunks } from '@database/audioChunkRepository';
import { listSegments } from '@database/segmentRepository';
import { concatenateSamples } from '@utils/concatenateSamples';

import { generateNoise } from '../../dev/speech/sampleArrays';
import { hashArray } from '../support/speech/hashArray';
import {
  getScriptedTexts,
  setUpPipeline,
} from '../support/speech/setUpPipeline';

const startPipeline = setUpPipeline();

test('cuts a chunk at the quietest point after 27 s', async () => {
  const phone = await startPipeline();
  const samples = generateNoise(31000, 5000);
  samples.fill(0, 20000 * SAMPLES_PER_MS, 21000 * SAMPLES_PER_MS);
  samples.set(generateNoise(200, 50), 28000 * SAMPLES_PER_MS);
  const encounterId = await phone.startEncounter();

  await phone.playSamples(samples);

  const [firstChunk] = await listChunks(phone.database, encounterId);
  expect(firstChunk.durationSec).toBe(28.1);
});

test('cuts at the previous pause when speech has no pause after 27 s', async () => {
  const phone = await startPipeline();
  const encounterId = await phone.startEncounter();

  await phone.playSamples(generateNoise(24000));
  await phone.playSamples(generateNoise(7000, 5000));

  const [firstChunk] = await listChunks(phone.database, encounterId);
  expect(firstChunk.durationSec).toBe(23.85);
});

test('recognizes the speech before and after a language switch in its own language', async () => {
  const phone = await startPipeline();
  const encounterId = await phone.startEncounter({
    spokenLanguages: ['es', 'en'],
  });

  await phone.playLines(3);
  phone.recorder.setActiveLanguage('en');
  await phone.playLines(2, 3);
  await phone.stopEncounter(encounterId);

  expect(await listSegments(phone.database, encounterId)).toMatchObject([
    ...getScriptedTexts(3, { language: 'es' }).map(text => ({
      text,
      language: 'es',
    })),
    ...getScriptedTexts(2, { firstLineIndex: 3 }).map(text => ({
      text,
      language: 'en',
    })),
  ]);
});

describe('for any buffer sizes, pauses and language switches', () => {
  const noise = generateNoise(70000, 5000);
  const bufferSize = fc.oneof(fc.nat(3000), fc.nat(65 * SAMPLE_RATE));
  const commandLists = fc.array(
    fc.oneof(
      {
        weight: 4,
        arbitrary: fc.record({ offset: fc.nat(SAMPLE_RATE), size: bufferSize }),
      },
      fc.record({ language: fc.constantFrom('en', 'es') }),
      fc.record({ isPaused: fc.boolean() }),
    ),
    { maxLength: 20, size: 'max' },
  );

  /** Returns `[{samples, language}]` for the buffers delivered while not paused. */
  async function runCommands({ recorder, services }, encounterId, commands) {
    const state = { language: 'en', isPaused: false };
    const capturedBuffers = [];
    for (const { offset, size, ...changes } of commands) {
      Object.assign(state, changes);
      if ('language' in changes) {
        recorder.setActiveLanguage(state.language);
      } else if ('isPaused' in changes) {
        await (state.isPaused
          ? recorder.pause()
          : recorder.resume(encounterId));
      } else {
        const samples = noise.subarray(offset, offset + size);
        services.microphone.emitSamples(samples);
        if (!state.isPaused) {
          capturedBuffers.push({ samples, language: state.language });
        }
      }
    }
    await recorder.pause();
    return capturedBuffers;
  }

  function assertProperty(assertResult) {
    return fc.assert(
      fc.asyncProperty(commandLists, async commands => {
        const phone = await startPipeline({
          recognizer: { isLanguageAvailable: async () => false },
        });
        const encounterId = await phone.startEncounter({
          spokenLanguages: ['en', 'es'],
        });
        const buffers = await runCommands(phone, encounterId, commands);
        await assertResult({ phone, encounterId, buffers });
      }),
      { seed: 20260302, numRuns: 40 },
    );
  }

  test('stores chunks that concatenate to exactly the captured samples', () =>
    assertProperty(async ({ phone, encounterId, buffers }) => {
      const expectedSamples = concatenateSamples(
        buffers.map(({ samples }) => samples),
      );

      expect(hashArray(await phone.readStoredSamples(encounterId))).toBe(
        hashArray(expectedSamples),
      );
    }));

  test('stores each sample in a chunk of the language that was active', () =>
    assertProperty(async ({ phone, encounterId, buffers }) => {
      const chunks = await listChunks(phone.database, encounterId);
      let startSample = 0;
      for (const { samples, language } of buffers.filter(
        buffer => buffer.samples.length > 0,
      )) {
        const endSample = startSample + samples.length;
        const languages = chunks
          .filter(
            chunk =>
              chunk.startSample < endSample && chunk.endSample > startSample,
          )
          .map(chunk => chunk.language);

        expect(new Set(languages)).toEqual(new Set([language]));
        startSample = endSample;
      }
    }));
});
