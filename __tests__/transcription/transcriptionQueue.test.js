import {
  countUntranscribedChunks,
  listFailedChunks,
  listPendingChunkLanguages,
} from '@database/audioChunkRepository';
import { listSegments, updateSegment } from '@database/segmentRepository';

import { LINE_DURATION_MS } from '../../dev/speech/scriptedAudio';
import { insertEncounter } from '../support/factories';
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

test('times segments from the start of the encounter', async () => {
  const encounterId = await phone.recordEncounter(12);

  const segments = await listSegments(phone.database, encounterId);
  expect(segments.at(-1).startMs).toBe(11 * LINE_DURATION_MS);
});

test("keeps the clinician's speaker correction when later chunks arrive", async () => {
  const encounterId = await phone.startEncounter();
  await phone.playLines(9);
  const { id } = (await listSegments(phone.database, encounterId)).at(-1);

  await updateSegment(phone.database, id, { speaker: 'other' });
  await phone.playLines(9, 9);
  await phone.stopEncounter(encounterId);

  expect(await listSegments(phone.database, encounterId)).toContainEqual(
    expect.objectContaining({ id, speaker: 'other' }),
  );
});

describe('when the recognizer throws on the first chunk', () => {
  function failDecodes(failureCount) {
    const recognizeChunk = jest.spyOn(
      phone.services.recognizer,
      'recognizeChunk',
    );
    for (let count = 0; count < failureCount; count++) {
      recognizeChunk.mockRejectedValueOnce(new Error('decode failed'));
    }
  }

  test('transcribes it on the third attempt', async () => {
    failDecodes(2);

    const encounterId = await phone.recordEncounter(12);

    expect(await phone.listTexts(encounterId)).toEqual(getScriptedTexts(12));
  });

  test('continues with the later chunks after three failures', async () => {
    failDecodes(3);

    const encounterId = await phone.recordEncounter(12);

    expect(await phone.listTexts(encounterId)).toEqual(
      getScriptedTexts(4, { firstLineIndex: 8 }),
    );
  });

  test('reports the missing time range', async () => {
    failDecodes(3);

    const encounterId = await phone.recordEncounter(12);

    expect(await listFailedChunks(phone.database, encounterId)).toMatchObject([
      { startMs: 0, endMs: 27900 },
    ]);
    expect(await phone.getEncounter(encounterId)).toMatchObject({
      status: 'ready',
      failedChunkCount: 1,
    });
  });

  test('inserts its text in spoken order on Retry', async () => {
    failDecodes(3);
    const encounterId = await phone.recordEncounter(12);

    await phone.transcriptionQueue.retryFailedChunks(encounterId);
    await flushPromises();

    expect(await phone.listTexts(encounterId)).toEqual(getScriptedTexts(12));
    expect(await phone.getEncounter(encounterId)).toMatchObject({
      status: 'ready',
      failedChunkCount: 0,
    });
  });
});

test("keeps the failed chunk count of another device's encounter on Retry", async () => {
  const { id } = await insertEncounter(phone.database, { failedChunkCount: 1 });

  await phone.transcriptionQueue.retryFailedChunks(id);

  expect((await phone.getEncounter(id)).failedChunkCount).toBe(1);
});

test('stops decoding a chunk that has crashed the app three times', async () => {
  const recognizer = {
    isLanguageAvailable: async () => true,
    recognizeChunk: jest.fn(() => new Promise(() => {})),
  };
  phone = await startPipeline({ recognizer });
  const encounterId = await phone.recordEncounter(1);

  for (let launchCount = 0; launchCount < 4; launchCount++) {
    phone = await phone.relaunch({ recognizer });
  }

  expect(recognizer.recognizeChunk).toHaveBeenCalledTimes(3);
  expect(await phone.getEncounter(encounterId)).toMatchObject({
    status: 'ready',
    failedChunkCount: 1,
  });
});

test('stores the segments once when their first transaction fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const finishDecode = blockCalls(phone.services.recognizer, 'recognizeChunk');
  const encounterId = await phone.recordEncounter(2);
  const transaction = jest
    .spyOn(phone.database, 'transaction')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await finishDecode();

  transaction.mockRestore();
  await jest.advanceTimersByTimeAsync(30000);

  expect(await phone.listTexts(encounterId)).toEqual(getScriptedTexts(2));
});

describe('a late result', () => {
  const segment = { startMs: 0, endMs: 1000, text: 'Good morning.' };
  let deliverResult;
  let encounterId;

  beforeEach(async () => {
    jest
      .spyOn(phone.services.recognizer, 'recognizeChunk')
      .mockResolvedValue([segment]);
    deliverResult = blockCalls(phone.services.recognizer, 'recognizeChunk');
    encounterId = await phone.recordEncounter(1);
  });

  test('does not reach the next encounter', async () => {
    const nextEncounterId = await phone.startEncounter();

    await deliverResult();

    expect(await phone.listTexts(encounterId)).toEqual([segment.text]);
    expect(await phone.listTexts(nextEncounterId)).toEqual([]);
  });

  test('does not restore a deleted encounter', async () => {
    await phone.audioStorage.deleteEncounter(encounterId);

    await deliverResult();

    expect(await phone.getEncounter(encounterId)).toBeNull();
    expect(await phone.listTexts(encounterId)).toEqual([]);
  });
});

describe('an encounter whose speech model is missing', () => {
  let encounterId;

  beforeEach(async () => {
    encounterId = await phone.recordEncounter(2, { spokenLanguages: ['fr'] });
  });

  test('waits as captured for that language', async () => {
    expect(await phone.getStatus(encounterId)).toBe('captured');
    expect(
      await listPendingChunkLanguages(phone.database, encounterId),
    ).toEqual(['fr']);
  });

  test('counts toward the sign-out warning', async () => {
    expect(await countUntranscribedChunks(phone.database)).toBe(1);
  });

  test('does not block a later encounter in another language', async () => {
    const laterEncounterId = await phone.recordEncounter(2);

    expect(await phone.getStatus(laterEncounterId)).toBe('ready');
  });
});

describe('a backlog of chunks that take 5 s each', () => {
  let recognizeChunk;

  beforeEach(() => {
    recognizeChunk = jest
      .spyOn(phone.services.recognizer, 'recognizeChunk')
      .mockImplementation(
        () => new Promise(resolve => setTimeout(resolve, 5000, [])),
      );
  });

  test.each([
    ['active', 12],
    ['background', 4],
  ])(
    'in the %s state starts %d decodes a minute',
    async (appState, expectedCount) => {
      phone.services.appState.setState(appState);
      await phone.recordEncounter(110);

      await jest.advanceTimersByTimeAsync(59000);

      expect(recognizeChunk).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('continues at once when the app returns to the foreground', async () => {
    phone.services.appState.setState('background');
    await phone.recordEncounter(12);
    await jest.advanceTimersByTimeAsync(6000);

    phone.services.appState.setState('active');
    await flushPromises();

    expect(recognizeChunk).toHaveBeenCalledTimes(2);
  });
});
