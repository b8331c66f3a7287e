import { SAMPLE_RATE } from '@constants/audio';
import { listChunks } from '@database/audioChunkRepository';

import { generateNoise } from '../../dev/speech/sampleArrays';
import { LINE_DURATION_MS } from '../../dev/speech/scriptedAudio';
import { insertEncounter } from '../support/factories';
import { hashArray } from '../support/speech/hashArray';
import {
  getScriptedTexts,
  setUpPipeline,
} from '../support/speech/setUpPipeline';

const startPipeline = setUpPipeline();
let phone;

beforeEach(async () => {
  phone = await startPipeline();
});

/** Makes the next call of `methodName` the point at which the app is killed. */
function hangNextCall(methodName) {
  jest
    .spyOn(phone.services.fileSystem, methodName)
    .mockReturnValueOnce(new Promise(() => {}));
}

test('transcribes all audio, including the open chunk, after a kill at minute 45', async () => {
  const lineCount = Math.ceil((45 * 60 * 1000) / LINE_DURATION_MS);
  const encounterId = await phone.startEncounter();
  await phone.playLines(lineCount);
  expect((await phone.listTexts(encounterId)).length).toBeLessThan(lineCount);

  phone = await phone.relaunch();

  expect(await phone.listTexts(encounterId)).toHaveLength(lineCount);
});

test('pauses a killed recording, and loses less than a second', async () => {
  const encounterId = await phone.startEncounter();
  await phone.playSamples(generateNoise(12750));

  phone = await phone.relaunch();

  expect(await phone.getEncounter(encounterId)).toMatchObject({
    status: 'paused',
    durationSec: 12,
  });
});

test('resumes a recovered recording at its last time and language', async () => {
  const encounterId = await phone.startEncounter({
    spokenLanguages: ['en', 'es'],
  });
  phone.recorder.setActiveLanguage('es');
  await phone.playLines(2);
  phone = await phone.relaunch();

  await phone.recorder.resume(encounterId);

  expect(phone.recorder.getState()).toMatchObject({
    elapsedMs: 7000,
    activeLanguage: 'es',
  });
});

test('sets a recovered recording to ready on Stop', async () => {
  const encounterId = await phone.startEncounter();
  await phone.playLines(2);
  phone = await phone.relaunch();

  await phone.stopEncounter(encounterId);

  expect(await phone.getStatus(encounterId)).toBe('ready');
});

test.each([
  ['before the next chunk has a file', 'writeFile'],
  ['while both chunks have the samples after the cut', 'writeAt'],
])(
  'stores each sample once after a kill during a cut, %s',
  async (_, methodName) => {
    const samples = generateNoise(29500);
    const encounterId = await phone.startEncounter();
    await phone.playSamples(samples.subarray(0, SAMPLE_RATE));
    hangNextCall(methodName);
    await phone.playSamples(samples.subarray(SAMPLE_RATE));

    phone = await phone.relaunch();

    expect(hashArray(await phone.readStoredSamples(encounterId))).toBe(
      hashArray(samples),
    );
  },
);

test('removes a chunk that has a header and no samples', async () => {
  const encounterId = await phone.startEncounter();
  hangNextCall('appendFile');
  await phone.playLines(1);

  phone = await phone.relaunch();

  expect(await listChunks(phone.database, encounterId)).toEqual([]);
  expect(phone.services.fileSystem.listFilePaths()).toEqual([]);
});

test('finishes an encounter that was killed just after Stop', async () => {
  hangNextCall('writeAt');
  const encounterId = await phone.recordEncounter(2);

  phone = await phone.relaunch();

  expect(await phone.listTexts(encounterId)).toEqual(getScriptedTexts(2));
  expect(await phone.getStatus(encounterId)).toBe('ready');
});

test("does not change the status of another device's recording", async () => {
  const { id } = await insertEncounter(phone.database, { status: 'recording' });

  phone = await phone.relaunch();

  expect(await phone.getStatus(id)).toBe('recording');
});
