import { screen } from '@testing-library/react-native';
import { synthesizeScriptedAudio } from '../../dev/speech/scriptedAudio';
import {
  AI_BANNER,
  openNewEncounter,
  recordEncounter,
  signUp,
  speakLines,
  startRecording,
  typeText,
} from '../support/app/userActions';
import { pressButton, pressByRole } from '../support/pressByRole';
import { setUpDevServer } from '../support/setUpDevServer';

const server = setUpDevServer();
let services;

async function recordLines(lineRange) {
  await startRecording();
  await speakLines(services, lineRange);
  await pressButton('Stop');
}

beforeEach(async () => {
  ({ services } = await signUp(server));
});

test('a discharge summary drafts from every visit of the admission', async () => {
  await openNewEncounter();
  await pressByRole('radio', 'Hospital');
  await recordLines({ lineCount: 5 });
  await pressButton('Record next visit');
  await recordLines({ firstLineIndex: 10, lineCount: 2 });

  await pressButton(/^Discharge summary/);

  await screen.findByText(AI_BANNER);
  expect(screen.getByText(/admitted on Monday/)).toBeOnTheScreen();
  expect(screen.getByText(/amoxicillin 1000/)).toBeOnTheScreen();
});

test('a draft cites typed details', async () => {
  await recordEncounter(services, synthesizeScriptedAudio({ lineCount: 5 }));
  await pressByRole('tab', 'Transcript');
  await pressButton('Add details');
  await typeText('Details', 'Start metformin 500 mg twice a day.');
  await pressButton('Done');
  await pressByRole('tab', 'Notes');

  await pressButton(/^Discharge summary/);

  expect(
    await screen.findByRole('button', { name: /metformin 500 mg.*Typed/ }),
  ).toBeOnTheScreen();
});

test('a progress note has the four SOAP sections', async () => {
  await recordEncounter(services);

  await pressButton(/^Progress note/);

  await screen.findByText(AI_BANNER);
  for (const name of ['Subjective', 'Objective', 'Assessment', 'Plan']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});
