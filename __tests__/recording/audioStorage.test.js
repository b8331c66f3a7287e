import {
  countUntranscribedChunks,
  listFailedChunks,
} from '@database/audioChunkRepository';
import { purgeEncounters } from '@database/encounterRepository';
import { saveServerUser } from '@database/userRepository';

import { buildUser, insertNote } from '../support/factories';
import {
  blockCalls,
  flushPromises,
  getScriptedTexts,
  setUpPipeline,
} from '../support/speech/setUpPipeline';

const startPipeline = setUpPipeline();
let phone;

beforeEach(async () => {
  phone = await startPipeline();
});

const listFilePaths = () => phone.services.fileSystem.listFilePaths();
const renderPdf = () =>
  phone.services.pdfRenderer.renderPdf({
    html: '<p>Note</p>',
    fileName: 'note',
  });

describe('deleteAudio', () => {
  test('removes the audio and PDFs, and keeps the transcript', async () => {
    const encounterId = await phone.recordEncounter(12);
    await renderPdf();

    await phone.audioStorage.deleteAudio(encounterId);

    expect(listFilePaths()).toEqual([]);
    expect(await phone.listTexts(encounterId)).toEqual(getScriptedTexts(12));
  });

  test("keeps another encounter's audio", async () => {
    const otherEncounterId = await phone.recordEncounter(1);
    const encounterId = await phone.recordEncounter(1);

    await phone.audioStorage.deleteAudio(encounterId);

    expect(listFilePaths()).toEqual([`/data/audio/${otherEncounterId}/0.wav`]);
  });

  test('keeps untranscribed audio by default', async () => {
    const encounterId = await phone.recordEncounter(1, {
      spokenLanguages: ['fr'],
    });

    await phone.audioStorage.deleteAudio(encounterId);

    expect(listFilePaths()).toHaveLength(1);
  });

  test('reports deleted untranscribed audio as missing, with nothing to retry', async () => {
    const encounterId = await phone.recordEncounter(1, {
      spokenLanguages: ['fr'],
    });

    await phone.audioStorage.deleteAudio(encounterId, {
      includeUntranscribed: true,
    });
    await flushPromises();

    expect(listFilePaths()).toEqual([]);
    expect(await phone.getEncounter(encounterId)).toMatchObject({
      status: 'ready',
      failedChunkCount: 1,
    });
    expect(await listFailedChunks(phone.database, encounterId)).toEqual([]);
    expect(await countUntranscribedChunks(phone.database)).toBe(0);
  });
});

describe('deleteEncounter', () => {
  test('removes the row, the audio and PDFs', async () => {
    const encounterId = await phone.recordEncounter(12);
    await renderPdf();

    await phone.audioStorage.deleteEncounter(encounterId);

    expect(await phone.getEncounter(encounterId)).toBeNull();
    expect(listFilePaths()).toEqual([]);
  });

  test('leaves no file or text from a partial decode in progress', async () => {
    const finishDecode = blockCalls(
      phone.services.recognizer,
      'recognizeChunk',
    );
    phone.recorder.setPartialResultsEnabled(true);
    const encounterId = await phone.startEncounter();
    await phone.playLines(2);

    await phone.audioStorage.deleteEncounter(encounterId);
    await finishDecode();

    expect(listFilePaths()).toEqual([]);
    expect(phone.recorder.getState()).toMatchObject({
      status: 'idle',
      partialResults: [],
    });
  });
});

describe('after a pull', () => {
  test('ends the recording of a deleted encounter and removes its audio', async () => {
    const encounterId = await phone.startEncounter();
    await phone.playLines(12);

    await phone.database.transaction(transaction =>
      purgeEncounters(transaction, [encounterId]),
    );
    await flushPromises();

    expect(phone.services.microphone.isStarted()).toBe(false);
    expect(phone.recorder.getState()).toMatchObject({
      status: 'idle',
      notice: null,
    });
    expect(listFilePaths()).toEqual([]);
  });

  test.each([
    { status: 'final', autoDeleteAudio: true, expectedFileCount: 0 },
    { status: 'final', autoDeleteAudio: false, expectedFileCount: 1 },
    { status: 'draft', autoDeleteAudio: true, expectedFileCount: 1 },
  ])(
    'keeps $expectedFileCount files for a $status note when autoDeleteAudio is $autoDeleteAudio',
    async ({ status, autoDeleteAudio, expectedFileCount }) => {
      await saveServerUser(phone.database, buildUser({ autoDeleteAudio }));
      const encounterId = await phone.recordEncounter(1);

      await insertNote(phone.database, { encounterId, status });
      await flushPromises();

      expect(listFilePaths()).toHaveLength(expectedFileCount);
    },
  );
});

describe('sign-out', () => {
  beforeEach(async () => {
    phone.recorder.setPartialResultsEnabled(true);
    await phone.startEncounter();
    await phone.playLines(12);
    await phone.stop();
  });

  test('leaves no timer or microphone running', () => {
    expect(jest.getTimerCount()).toBe(0);
    expect(phone.services.microphone.isStarted()).toBe(false);
  });

  test('removes all audio at the launch that follows the wipe', async () => {
    await phone.services.database.remove();

    await phone.relaunch();

    expect(listFilePaths()).toEqual([]);
  });
});
