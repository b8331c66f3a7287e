import { act, screen } from '@testing-library/react-native';
import { speakLines } from '../../support/app/userActions';
import { insertEncounter } from '../../support/factories';
import { pressButton } from '../../support/pressByRole';
import { renderApp } from '../../support/renderApp';
import { renderRecording } from '../../support/renderRecording';

beforeEach(() => {
  jest.useFakeTimers();
});

async function interruptRecording() {
  await renderRecording();
  await act(() => jest.advanceTimersByTimeAsync(3000));
}

function launchAfterKill(overrides) {
  return renderApp({
    seed: database =>
      insertEncounter(database, {
        status: 'recording',
        isRecordedHere: true,
        endedAt: null,
        ...overrides,
      }),
  });
}

describe.each([
  ['a call', 'Recording was interrupted', interruptRecording],
  ['a kill', 'Unfinished recording', launchAfterKill],
])('after %s', (_name, dialogTitle, arrangeDialog) => {
  beforeEach(async () => {
    await arrangeDialog();
    await screen.findByText(dialogTitle);
  });

  test('continues on the Recording screen on Resume', async () => {
    await pressButton('Resume');

    expect(
      await screen.findByRole('button', { name: 'Pause' }),
    ).toBeOnTheScreen();
  });

  test('opens the Notes tab on Stop', async () => {
    await pressButton('Stop');

    expect(await screen.findByRole('tab', { name: 'Notes' })).toBeSelected();
  });

  test('returns to Encounters with one Back after Stop', async () => {
    await pressButton('Stop');
    await screen.findByText('Ready');

    await pressButton('Back');

    expect(
      await screen.findByRole('heading', { name: 'Encounters' }),
    ).toBeOnTheScreen();
  });

  test('stays paused on Not now', async () => {
    await pressButton('Not now');

    expect(await screen.findByText('Paused')).toBeOnTheScreen();
  });
});

test('shows a notice when the recording reaches 3 hours', async () => {
  const { services } = await launchAfterKill({ durationSec: 3 * 60 * 60 - 1 });
  await pressButton('Resume');
  await screen.findByRole('button', { name: 'Pause' });

  await speakLines(services, { lineCount: 1 });

  expect(
    await screen.findByText('Recording stopped at 3 hours'),
  ).toBeOnTheScreen();
});

test('shows a notice when the disk fills', async () => {
  const services = await renderRecording();
  jest
    .spyOn(services.fileSystem, 'appendFile')
    .mockRejectedValue(new Error('ENOSPC'));

  await speakLines(services, { lineCount: 1 });

  expect(
    await screen.findByText('Recording stopped: storage is full'),
  ).toBeOnTheScreen();
});
