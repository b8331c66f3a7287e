import {
  blockCalls,
  getScriptedTexts,
  setUpPipeline,
} from '../support/speech/setUpPipeline';

const startPipeline = setUpPipeline();
let phone;
let encounterId;

beforeEach(async () => {
  phone = await startPipeline();
  phone.recorder.setPartialResultsEnabled(true);
  encounterId = await phone.startEncounter();
});

const listPartialTexts = () =>
  phone.recorder.getState().partialResults.map(({ text }) => text);

test('shows each finished utterance with its time, speaker and language', async () => {
  await phone.playLines(2);

  const [question, answer] = getScriptedTexts(2);
  expect(phone.recorder.getState().partialResults).toMatchObject([
    {
      encounterId,
      startMs: 0,
      speaker: 'clinician',
      language: 'en',
      text: question,
    },
    {
      encounterId,
      startMs: 3500,
      speaker: 'patient',
      language: 'en',
      text: answer,
    },
  ]);
});

test('does not store partial results', async () => {
  await phone.playLines(2);

  expect(await phone.listTexts(encounterId)).toEqual([]);
});

test('shows each line exactly once as chunk results replace partial results', async () => {
  for (let lineIndex = 0; lineIndex < 20; lineIndex++) {
    await phone.playLines(1, lineIndex);

    const visibleTexts = [
      ...(await phone.listTexts(encounterId)),
      ...listPartialTexts(),
    ];
    expect(visibleTexts).toEqual(getScriptedTexts(lineIndex + 1));
  }
});

test('decodes nothing early while disabled', async () => {
  const recognizeChunk = jest.spyOn(
    phone.services.recognizer,
    'recognizeChunk',
  );
  phone.recorder.setPartialResultsEnabled(false);

  await phone.playLines(2);

  expect(recognizeChunk).not.toHaveBeenCalled();
});

test('shows the earlier speech of the open chunk when enabled again', async () => {
  phone.recorder.setPartialResultsEnabled(false);
  await phone.playLines(2);

  phone.recorder.setPartialResultsEnabled(true);
  await phone.playLines(1, 2);

  expect(listPartialTexts()).toEqual(getScriptedTexts(3));
});

test('continues with the next utterance after a failed decode', async () => {
  jest
    .spyOn(phone.services.recognizer, 'recognizeChunk')
    .mockRejectedValueOnce(new Error('decode failed'));

  await phone.playLines(2);

  expect(listPartialTexts()).toEqual(
    getScriptedTexts(1, { firstLineIndex: 1 }),
  );
});

test('discards a result that arrives after the next encounter has started', async () => {
  const finishDecode = blockCalls(phone.services.recognizer, 'recognizeChunk');
  await phone.playLines(1);
  await phone.stopEncounter(encounterId);
  await phone.startEncounter();
  await phone.playLines(1, 5);

  await finishDecode();

  expect(listPartialTexts()).toEqual(
    getScriptedTexts(1, { firstLineIndex: 5 }),
  );
});
