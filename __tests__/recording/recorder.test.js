import { listEncounters, updateEncounter } from '@database/encounterRepository';

import { generateNoise } from '../../dev/speech/sampleArrays';
import { insertEncounter } from '../support/factories';
import {
  blockCalls,
  getScriptedTexts,
  setUpPipeline,
} from '../support/speech/setUpPipeline';

const startPipeline = setUpPipeline();
let phone;

beforeEach(async () => {
  phone = await startPipeline();
});

describe('startEncounter', () => {
  test('records in the first spoken language', async () => {
    const encounterId = await phone.startEncounter({
      spokenLanguages: ['es', 'en'],
    });

    expect(phone.recorder.getState()).toMatchObject({
      encounterId,
      status: 'recording',
      activeLanguage: 'es',
    });
  });

  test('creates one encounter for two simultaneous calls', async () => {
    const [, secondResult] = await Promise.allSettled([
      phone.startEncounter(),
      phone.startEncounter(),
    ]);

    expect(secondResult.reason.code).toBe('already_recording');
    expect(await listEncounters(phone.database)).toHaveLength(1);
  });

  test.each(['microphone', 'backgroundTask'])(
    'leaves no encounter when the %s fails to start',
    async serviceName => {
      jest
        .spyOn(phone.services[serviceName], 'start')
        .mockRejectedValue(new Error('refused'));

      await expect(phone.startEncounter()).rejects.toMatchObject({
        code: 'microphone_unavailable',
      });
      expect(await listEncounters(phone.database)).toEqual([]);
    },
  );
});

describe('while recording', () => {
  test('measures elapsed time in samples, not by the clock', async () => {
    await phone.startEncounter();

    await phone.playSamples(generateNoise(5000));
    await jest.advanceTimersByTimeAsync(2000);

    expect(phone.recorder.getState().elapsedMs).toBe(5000);
  });

  test.each([
    { amplitude: 5, expectedLevel: 0 },
    { amplitude: 600, expectedLevel: 0.5 },
    { amplitude: 30000, expectedLevel: 1 },
  ])(
    'reports level $expectedLevel for amplitude $amplitude',
    async ({ amplitude, expectedLevel }) => {
      await phone.startEncounter();

      await phone.playSamples(generateNoise(500, amplitude));

      expect(phone.recorder.getState().level).toBeCloseTo(expectedLevel, 1);
    },
  );

  test('loses no speech when the screen unmounts', async () => {
    const encounterId = await phone.startEncounter();
    phone.recorder.setPartialResultsEnabled(true);
    await phone.playLines(2);

    phone.recorder.setPartialResultsEnabled(false);
    await phone.playLines(10, 2);
    await phone.stopEncounter(encounterId);

    expect(await phone.listTexts(encounterId)).toEqual(getScriptedTexts(12));
  });
});

describe('pause and resume', () => {
  test('releases the microphone while paused', async () => {
    const encounterId = await phone.startEncounter();

    await phone.recorder.pause();

    expect(phone.services.microphone.isStarted()).toBe(false);
    expect(await phone.getStatus(encounterId)).toBe('paused');
  });

  test('resumes in a language selected while paused', async () => {
    const encounterId = await phone.startEncounter({
      spokenLanguages: ['en', 'es'],
    });
    await phone.recorder.pause();

    phone.recorder.setActiveLanguage('es');
    await phone.recorder.resume(encounterId);
    await phone.playLines(1);
    await phone.stopEncounter(encounterId);

    expect(await phone.listTexts(encounterId)).toEqual(
      getScriptedTexts(1, { language: 'es' }),
    );
  });

  test('stays paused when a call still has the microphone', async () => {
    const encounterId = await phone.startEncounter();
    await phone.recorder.pause();
    jest
      .spyOn(phone.services.microphone, 'start')
      .mockRejectedValue(new Error('busy'));

    await expect(phone.recorder.resume(encounterId)).rejects.toMatchObject({
      code: 'microphone_unavailable',
    });
    expect(await phone.getStatus(encounterId)).toBe('paused');
  });

  test('resumes the current encounter after another device finished it', async () => {
    const encounterId = await phone.startEncounter();
    await phone.recorder.pause();
    await updateEncounter(phone.database, encounterId, {
      status: 'ready',
      endedAt: 1,
    });

    await phone.recorder.resume(encounterId);

    expect(await phone.getEncounter(encounterId)).toMatchObject({
      status: 'recording',
      endedAt: null,
    });
  });

  test("refuses to resume another device's encounter", async () => {
    const { id } = await insertEncounter(phone.database, { status: 'paused' });

    await expect(phone.recorder.resume(id)).rejects.toThrow(
      'not paused on this device',
    );
  });
});

describe('stop', () => {
  test('transcribes the open chunk and sets ready', async () => {
    const encounterId = await phone.recordEncounter(2);

    expect(await phone.listTexts(encounterId)).toEqual(getScriptedTexts(2));
    expect(await phone.getEncounter(encounterId)).toMatchObject({
      status: 'ready',
      durationSec: 7,
      endedAt: Date.now(),
    });
  });

  test('sets ready when nothing was captured', async () => {
    const encounterId = await phone.recordEncounter(0);

    expect(await phone.getStatus(encounterId)).toBe('ready');
  });

  test('resolves while file writes are still blocked', async () => {
    blockCalls(phone.services.fileSystem, 'appendFile');

    const encounterId = await phone.recordEncounter(2);

    expect(phone.recorder.getState().status).toBe('idle');
    expect(await phone.getEncounter(encounterId)).toMatchObject({
      status: 'transcribing',
      durationSec: 7,
    });
  });

  test('keeps the buffers that arrive before the microphone has stopped', async () => {
    const unblockMicrophone = blockCalls(phone.services.microphone, 'stop');
    const encounterId = await phone.recordEncounter(0);

    await phone.playLines(1);
    expect(await phone.getStatus(encounterId)).toBe('transcribing');
    await unblockMicrophone();

    expect(await phone.listTexts(encounterId)).toEqual(getScriptedTexts(1));
  });

  test('changes nothing when it is repeated', async () => {
    const encounterId = await phone.recordEncounter(1);
    const expectedEncounter = await phone.getEncounter(encounterId);

    await phone.stopEncounter(encounterId);

    expect(await phone.getEncounter(encounterId)).toEqual(expectedEncounter);
  });

  test("finishes another device's encounter without stopping this recording", async () => {
    const { id } = await insertEncounter(phone.database, {
      status: 'paused',
      endedAt: null,
    });
    await phone.startEncounter();

    await phone.stopEncounter(id);

    expect(await phone.getStatus(id)).toBe('ready');
    expect(phone.recorder.getState().status).toBe('recording');
  });
});
