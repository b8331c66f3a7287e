import { act, screen } from '@testing-library/react-native';
import { useSessionStore } from '@store/sessionStore';
import { pressButton } from '../../support/pressByRole';
import { renderRecording } from '../../support/renderRecording';

let services;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await renderRecording();
  await pressButton('Back');
});

test('leads back to the recording', async () => {
  await pressButton('Return to the recording. Recording · JD, room 4');

  expect(
    await screen.findByRole('button', { name: 'Pause' }),
  ).toBeOnTheScreen();
});

describe('after the session has expired', () => {
  beforeEach(async () => {
    await act(() =>
      useSessionStore.setState({ status: 'signedOut', isSessionExpired: true }),
    );
    await screen.findByLabelText('Work e-mail');
  });

  test('shows the status with no patient label', async () => {
    // Lets the bar read its encounter.
    await act(() => jest.runOnlyPendingTimersAsync());

    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  test('stops the recording', async () => {
    await pressButton('Stop');

    expect(services.microphone.isStarted()).toBe(false);
  });
});
