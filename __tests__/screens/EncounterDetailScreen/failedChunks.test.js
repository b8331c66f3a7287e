import { screen } from '@testing-library/react-native';
import { SCRIPTED_VISIT } from '../../../dev/speech/scriptedVisit';
import { speakLines } from '../../support/app/userActions';
import { pressButton, pressByRole } from '../../support/pressByRole';
import { renderRecording } from '../../support/renderRecording';

let recognizeSpy;

beforeEach(async () => {
  const services = await renderRecording();
  const { recognizeChunk } = services.recognizer;
  recognizeSpy = jest
    .spyOn(services.recognizer, 'recognizeChunk')
    .mockImplementation(request =>
      request.filePath.endsWith('/0.wav')
        ? Promise.reject(new Error('decode failed'))
        : recognizeChunk(request),
    );
  await speakLines(services, { lineCount: 12 });
  await pressButton('Stop');
  await screen.findByText('Part of the visit is missing');
  await screen.findByText('Ready');
});

test('asks before drafting', async () => {
  await pressButton(/^Handoff note/);

  expect(
    await screen.findByText('Draft with part of the visit missing?'),
  ).toBeOnTheScreen();
});

test('shows the missing time range', async () => {
  await pressByRole('tab', 'Transcript');

  expect(
    await screen.findByText(/^0:00–0:2\d couldn’t be transcribed/),
  ).toBeOnTheScreen();
});

test('transcribes the missing time range on Retry', async () => {
  recognizeSpy.mockRestore();
  await pressByRole('tab', 'Transcript');

  await pressButton('Retry');

  expect(await screen.findByText(SCRIPTED_VISIT[0].en)).toBeOnTheScreen();
});
