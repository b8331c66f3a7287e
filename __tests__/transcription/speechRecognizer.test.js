import {
  getModelDirectory,
  markModelInstalled,
} from '@transcription/models/modelFiles';
import { createSpeechRecognizer } from '@transcription/speechRecognizer';
import { concatenateSamples } from '@utils/concatenateSamples';
import { encodeWav } from '@utils/wav';

import { generateNoise } from '../../dev/speech/sampleArrays';
import { createMemoryFileSystem } from '../../dev/standIns/createMemoryFileSystem';
import { buildModel } from '../support/speech/createFakeModelServer';

const FILE_PATH = '/data/chunk.wav';
// Utterances from 0 to 2 s and from 12 to 13 s. The second starts at 3.2 s of the decoded audio.
const TWO_UTTERANCES = concatenateSamples([
  generateNoise(2000, 5000),
  generateNoise(10000),
  generateNoise(1000, 5000),
]);

let fileSystem;
let model;
let engine;
let recognizer;

beforeEach(async () => {
  fileSystem = createMemoryFileSystem();
  const { entry } = buildModel({ languages: ['en', 'es', 'fr'] });
  await fileSystem.makeDirectory(getModelDirectory(fileSystem, entry));
  await markModelInstalled(fileSystem, entry);
  await fileSystem.writeFile(FILE_PATH, encodeWav(TWO_UTTERANCES));
  model = { transcribeFile: jest.fn(), release: jest.fn() };
  engine = { loadModel: jest.fn().mockResolvedValue(model) };
  recognizer = createSpeechRecognizer({ engine, fileSystem });
});

function recognizeChunk({
  language = 'en',
  tokens = [],
  text = tokens.join(''),
  timestamps = [],
} = {}) {
  model.transcribeFile.mockResolvedValue({ text, tokens, timestamps });
  return recognizer.recognizeChunk({ filePath: FILE_PATH, language });
}

test('aligns sentences with utterances when the model has no timestamps', async () => {
  expect(
    await recognizeChunk({ text: 'Do you have any chest pain? Not today.' }),
  ).toEqual([
    { startMs: 0, endMs: 2000, text: 'Do you have any chest pain?' },
    { startMs: 12000, endMs: 13000, text: 'Not today.' },
  ]);
});

test('splits timestamped tokens at the end of a sentence', async () => {
  const segments = await recognizeChunk({
    tokens: [' Any', ' pa', 'in', '?', ' No', '.'],
    timestamps: [0, 0.3, 0.5, 0.6, 1.2, 1.4],
  });

  expect(segments).toEqual([
    { startMs: 0, endMs: 800, text: 'Any pain?' },
    { startMs: 1200, endMs: 1600, text: 'No.' },
  ]);
});

test('splits unpunctuated tokens at a pause, with times in the original audio', async () => {
  const segments = await recognizeChunk({
    text: 'tiene dolor no',
    tokens: ['▁tiene', '▁dolor', '▁no'],
    timestamps: [0.5, 1, 3.2],
  });

  expect(segments).toEqual([
    { startMs: 500, endMs: 1200, text: 'tiene dolor' },
    { startMs: 12000, endMs: 12200, text: 'no' },
  ]);
});

test('uses the text when byte-level tokens do not spell it', async () => {
  const segments = await recognizeChunk({
    text: 'é',
    tokens: ['<0xC3>', '<0xA9>'],
    timestamps: [0, 0.1],
  });

  expect(segments).toMatchObject([{ text: 'é' }]);
});

test.each(['', ' [BLANK_AUDIO]', '...'])(
  'returns no segment for the text "%s"',
  async text => {
    expect(await recognizeChunk({ text })).toEqual([]);
  },
);

test('does not decode a chunk of steady noise', async () => {
  await fileSystem.writeFile(FILE_PATH, encodeWav(generateNoise(29000, 2000)));

  expect(await recognizeChunk({ text: 'Thanks for watching.' })).toEqual([]);
});

test('removes its temporary file when the decode fails', async () => {
  model.transcribeFile.mockRejectedValueOnce(new Error('decode failed'));

  await expect(recognizeChunk()).rejects.toThrow('decode failed');
  expect(await fileSystem.listDirectory(fileSystem.temporaryDirectory)).toEqual(
    [],
  );
});

test('rejects a truncated file before the engine reads it', async () => {
  await fileSystem.writeFile(
    FILE_PATH,
    encodeWav(TWO_UTTERANCES).subarray(0, 1000),
  );

  await expect(recognizeChunk()).rejects.toThrow('WAV file has 1000 bytes');
});

test.each([
  ['es-MX', true],
  ['ES', true],
  ['de', false],
])('reports the availability of %s as %s', async (language, expectedResult) => {
  expect(await recognizer.isLanguageAvailable(language)).toBe(expectedResult);
});

test('keeps the two most recently used models loaded', async () => {
  for (const language of ['en', 'es', 'en', 'fr', 'en']) {
    await recognizeChunk({ language });
  }

  expect(engine.loadModel.mock.calls.map(([{ language }]) => language)).toEqual(
    ['en', 'es', 'fr'],
  );
  expect(model.release).toHaveBeenCalledTimes(1);
});
