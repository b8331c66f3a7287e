import { blockCalls, setUpPipeline } from '../support/speech/setUpPipeline';

const startPipeline = setUpPipeline();
let phone;
let backgroundTask;

beforeEach(async () => {
  phone = await startPipeline();
  ({ backgroundTask } = phone.services);
});

test('shows only the fixed notification text', async () => {
  await phone.startEncounter();

  expect(backgroundTask.start).toHaveBeenCalledWith({
    title: 'Windrow',
    description: 'Recording',
  });
});

test('runs after Stop until transcription has drained', async () => {
  const finishDecode = blockCalls(phone.services.recognizer, 'recognizeChunk');
  await phone.recordEncounter(2);
  expect(backgroundTask.stop).not.toHaveBeenCalled();

  await finishDecode();

  expect(backgroundTask.stop).toHaveBeenCalledTimes(1);
});

test('keeps running for a recording that started during that transcription', async () => {
  const finishDecode = blockCalls(phone.services.recognizer, 'recognizeChunk');
  await phone.recordEncounter(2);
  await phone.startEncounter();

  await finishDecode();

  expect(backgroundTask.start).toHaveBeenCalledTimes(1);
  expect(backgroundTask.stop).not.toHaveBeenCalled();
});

test('stops when the remaining chunks wait for a speech model', async () => {
  await phone.recordEncounter(2, { spokenLanguages: ['fr'] });

  expect(backgroundTask.stop).toHaveBeenCalledTimes(1);
});

test('stops when the microphone fails to start', async () => {
  jest
    .spyOn(phone.services.microphone, 'start')
    .mockRejectedValue(new Error('busy'));

  await expect(phone.startEncounter()).rejects.toThrow();

  expect(backgroundTask.stop).toHaveBeenCalledTimes(1);
});
