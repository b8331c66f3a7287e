import { screen } from '@testing-library/react-native';
import { SCRIPTED_VISIT } from '../../dev/speech/scriptedVisit';
import { createFakePermissions } from '../../dev/standIns/createFakePermissions';
import {
  openNewEncounter,
  setOnline,
  signUp,
  speakLines,
  startRecording,
} from '../support/app/userActions';
import { pressButton, pressByRole } from '../support/pressByRole';
import { setUpDevServer } from '../support/setUpDevServer';

const server = setUpDevServer();

describe('acceptance check 2: microphone permission denied', () => {
  let permissions;

  beforeEach(async () => {
    permissions = createFakePermissions({
      status: 'undetermined',
      answer: 'denied',
    });
    jest.spyOn(permissions, 'openSettings');
    await signUp(server, { permissions });
    await openNewEncounter();
    await pressButton('Start');
  });

  test('shows an explanation', async () => {
    expect(
      await screen.findByText('Microphone access is needed'),
    ).toBeOnTheScreen();
  });

  test('disables Start', async () => {
    await screen.findByText('Microphone access is needed');

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  test('opens system settings from the button', async () => {
    await pressButton('Open settings');

    expect(permissions.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('acceptance check 3: recording in airplane mode', () => {
  const TWO_MINUTE_LINE_COUNT = 35;

  beforeEach(async () => {
    const { services } = await signUp(server);
    await setOnline(services, false);
    await openNewEncounter();
    await startRecording();
    await speakLines(services, { lineCount: TWO_MINUTE_LINE_COUNT });
  });

  test('shows live transcript segments', async () => {
    expect(await screen.findAllByText(SCRIPTED_VISIT[3].en)).not.toEqual([]);
  });

  test('reaches ready with sync pending', async () => {
    await pressButton('Stop');
    await screen.findByRole('tab', { name: 'Notes' });
    await pressButton('Back');

    expect(await screen.findByText('Ready')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Sync pending' })).toBeOnTheScreen();
  });
});

describe('acceptance check 4: switching the active language', () => {
  test('tags the segments es and then en', async () => {
    const { services } = await signUp(server);
    await openNewEncounter();
    await pressByRole('checkbox', 'Spanish');
    await startRecording();

    await pressByRole('radio', 'Spanish');
    await speakLines(services, { firstLineIndex: 0, lineCount: 1 });
    await pressByRole('radio', 'English');
    await speakLines(services, { firstLineIndex: 1, lineCount: 1 });
    await pressButton('Stop');
    await pressByRole('tab', 'Transcript');

    await screen.findByText(SCRIPTED_VISIT[0].es);
    await screen.findByText(SCRIPTED_VISIT[1].en);
    const [firstTag, secondTag] = screen.getAllByText(/^(EN|ES)$/);
    expect(firstTag).toHaveTextContent('ES');
    expect(secondTag).toHaveTextContent('EN');
  });
});
