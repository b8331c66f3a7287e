import { SAMPLES_PER_MS } from '@constants/audio';

import { generateNoise } from '../../dev/speech/sampleArrays';
import {
  blockCalls,
  getScriptedTexts,
  setUpPipeline,
} from '../support/speech/setUpPipeline';

const startPipeline = setUpPipeline();
const createZeros = durationMs => new Int16Array(durationMs * SAMPLES_PER_MS);
let phone;
let encounterId;

beforeEach(async () => {
  phone = await startPipeline();
  encounterId = await phone.startEncounter();
  await phone.playLines(2);
});

describe.each([
  ['no data', () => jest.advanceTimersByTimeAsync(3000)],
  ['only zeros', () => phone.playSamples(createZeros(3000))],
])('after 3 s of %s', (_, interruptMicrophone) => {
  beforeEach(interruptMicrophone);

  test('pauses the encounter', async () => {
    expect(phone.recorder.getState().status).toBe('paused');
    expect(await phone.getStatus(encounterId)).toBe('paused');
  });

  test('alerts the clinician once', () => {
    expect(phone.recorder.getState().notice).toEqual({
      kind: 'interrupted',
      encounterId,
    });
    expect(phone.services.vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  test('continues the same transcript on Resume', async () => {
    await phone.recorder.resume(encounterId);
    await phone.playLines(2, 2);
    await phone.stopEncounter(encounterId);

    expect(await phone.listTexts(encounterId)).toEqual(getScriptedTexts(4));
  });

  test('clears the notice and sets ready on Stop', async () => {
    await phone.stopEncounter(encounterId);

    expect(phone.recorder.getState().notice).toBeNull();
    expect(await phone.getStatus(encounterId)).toBe('ready');
  });
});

test('keeps recording in a nearly silent room', async () => {
  await phone.playSamples(generateNoise(10000, 2));

  expect(phone.recorder.getState().status).toBe('recording');
});

test('reports no interruption while paused', async () => {
  await phone.recorder.pause();

  await jest.advanceTimersByTimeAsync(10000);

  expect(phone.recorder.getState().notice).toBeNull();
});

describe('when a 10 s decode delays the events of the microphone', () => {
  beforeEach(async () => {
    const finishDecode = blockCalls(
      phone.services.recognizer,
      'recognizeChunk',
    );
    await phone.playLines(7, 2);
    await jest.advanceTimersByTimeAsync(10000);
    await finishDecode();
  });

  test('keeps recording, and loses no speech', async () => {
    await jest.advanceTimersByTimeAsync(500);
    await phone.playLines(3, 9);
    await phone.stopEncounter(encounterId);

    expect(await phone.listTexts(encounterId)).toEqual(getScriptedTexts(12));
  });

  test('pauses when the events do not arrive after the decode', async () => {
    await jest.advanceTimersByTimeAsync(3000);

    expect(phone.recorder.getState().status).toBe('paused');
  });
});
