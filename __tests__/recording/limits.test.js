import { MAX_RECORDING_SAMPLE_COUNT } from '@constants/audio';
import { listChunks } from '@database/audioChunkRepository';
import { updateEncounter } from '@database/encounterRepository';

import {
  getScriptedTexts,
  setUpPipeline,
} from '../support/speech/setUpPipeline';

const startPipeline = setUpPipeline();
let phone;

beforeEach(async () => {
  phone = await startPipeline();
});

function setFreeMegabytes(megabytes) {
  jest
    .spyOn(phone.services.deviceInfo, 'getFreeStorageBytes')
    .mockResolvedValue(megabytes * 1e6);
}

function failAppends() {
  jest
    .spyOn(phone.services.fileSystem, 'appendFile')
    .mockRejectedValue(new Error('ENOSPC'));
}

test.each([
  [500, 'sufficient'],
  [499, 'low'],
  [100, 'low'],
  [99, 'insufficient'],
])('reports %d MB of free storage as %s', async (megabytes, expectedResult) => {
  setFreeMegabytes(megabytes);

  expect(await phone.recorder.checkStorage()).toBe(expectedResult);
});

test('refuses to start below 100 MB', async () => {
  setFreeMegabytes(99);

  await expect(phone.startEncounter()).rejects.toMatchObject({
    code: 'storage_insufficient',
  });
});

test('stops with a notice, and keeps the saved audio, when the disk fills', async () => {
  const encounterId = await phone.startEncounter();
  await phone.playLines(12);

  failAppends();
  await phone.playLines(2, 12);

  expect(phone.recorder.getState()).toMatchObject({
    status: 'idle',
    notice: { kind: 'storageFull', encounterId },
  });
  expect(await phone.listTexts(encounterId)).toEqual(getScriptedTexts(12));
  expect(await phone.getStatus(encounterId)).toBe('ready');
});

test('stops before the disk is full', async () => {
  const encounterId = await phone.startEncounter();

  setFreeMegabytes(19);
  await phone.playLines(9);

  expect(phone.recorder.getState().notice.kind).toBe('storageFull');
  expect(await phone.listTexts(encounterId)).toEqual(getScriptedTexts(9));
});

test('stops with a notice when the database cannot be written either', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await phone.startEncounter();
  await phone.playLines(1);

  failAppends();
  jest
    .spyOn(phone.database, 'transaction')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await phone.playLines(1);

  expect(phone.recorder.getState()).toMatchObject({
    status: 'idle',
    notice: { kind: 'storageFull' },
  });
  expect(phone.services.microphone.isStarted()).toBe(false);
});

test('stops with a notice at exactly three hours', async () => {
  const encounterId = await phone.startEncounter();
  await phone.recorder.pause();
  await updateEncounter(phone.database, encounterId, { durationSec: 10795 });
  await phone.recorder.resume(encounterId);

  await phone.playLines(3);

  const [lastChunk] = await listChunks(phone.database, encounterId);
  expect(lastChunk.endSample).toBe(MAX_RECORDING_SAMPLE_COUNT);
  expect(phone.recorder.getState().notice).toEqual({
    kind: 'durationLimit',
    encounterId,
  });
  expect(await phone.getEncounter(encounterId)).toMatchObject({
    status: 'ready',
    durationSec: 10800,
  });
});
