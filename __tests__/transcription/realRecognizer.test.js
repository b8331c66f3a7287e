import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { concatenateSamples } from '@utils/concatenateSamples';

import { createNodeFileSystem } from '../../dev/speech/createNodeFileSystem';
import { createNodeRecognizer } from '../../dev/speech/createNodeRecognizer';
import { addNoise, generateNoise } from '../../dev/speech/sampleArrays';
import { synthesizeSpeech } from '../../dev/speech/synthesizeSpeech';
import { setUpPipeline } from '../support/speech/setUpPipeline';
import { waitForQuery } from '../support/sync/waitForQuery';

const startPipeline = setUpPipeline();
let directory;
let fileSystem;
let recognizer;
let question;
let answer;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'windrow-test-'));
  fileSystem = createNodeFileSystem(directory);
  recognizer = await createNodeRecognizer({ fileSystem });
  question = await synthesizeSpeech('How are you feeling today?');
  answer = await synthesizeSpeech(
    'I feel much better this morning.',
    'patient',
  );
});

afterAll(() => rm(directory, { recursive: true }));

async function transcribeAudio(...sampleArrays) {
  const phone = await startPipeline({ fileSystem, recognizer });
  const encounterId = await phone.startEncounter();
  await phone.playSamples(concatenateSamples(sampleArrays));
  await phone.stopEncounter(encounterId);
  await waitForQuery(
    phone.database,
    async () => (await phone.getStatus(encounterId)) === 'ready',
  );
  await phone.stop();

  expect((await phone.getEncounter(encounterId)).failedChunkCount).toBe(0);
  return phone.listTexts(encounterId);
}

const EXPECTED_TEXTS = [
  expect.stringMatching(/are you feeling/i),
  expect.stringMatching(/feel much better/i),
];

test('returns one segment for each spoken sentence', async () => {
  expect(await transcribeAudio(question, generateNoise(600), answer)).toEqual(
    EXPECTED_TEXTS,
  );
});

test('keeps the speech that follows a long pause', async () => {
  expect(await transcribeAudio(question, generateNoise(18000), answer)).toEqual(
    EXPECTED_TEXTS,
  );
});

test('recognizes a voice at 2% of the usual amplitude', async () => {
  const quietAnswer = answer.map(sample => sample * 0.02);

  expect(await transcribeAudio(generateNoise(5000, 5), quietAnswer)).toEqual([
    EXPECTED_TEXTS[1],
  ]);
});

test('recognizes a voice over steady room noise', async () => {
  const samples = concatenateSamples([
    generateNoise(5000),
    question,
    generateNoise(5000),
  ]);

  expect(await transcribeAudio(addNoise(samples, 400))).toEqual([
    EXPECTED_TEXTS[0],
  ]);
});

test.each([
  ['silence', 2],
  ['room noise', 1500],
])('returns no segments for five minutes of %s', async (_, amplitude) => {
  expect(
    await transcribeAudio(generateNoise(5 * 60 * 1000, amplitude)),
  ).toEqual([]);
});

test.each([25000, 25500, 26000])(
  'transcribes a dose across second 30 once and whole, in speech from %d ms',
  async startMs => {
    // The dose starts about 4 s into this sentence, which has no pause.
    const sentence = await synthesizeSpeech(
      'When you go home later this afternoon I would like you to take fifteen milligrams every morning.',
    );

    const texts = await transcribeAudio(generateNoise(startMs), sentence);

    expect(
      texts.join(' ').match(/(fifteen|15) ?(milligram|mg)/gi),
    ).toHaveLength(1);
  },
);
