import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../support/createTestServices';
import { insertEncounter } from '../../support/factories';
import { pressButton } from '../../support/pressByRole';
import { launchApp, renderApp } from '../../support/renderApp';

let services;

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
  services.biometrics.isAvailable.mockResolvedValue(true);
  services.biometrics.authenticate.mockResolvedValue(false);
});

afterEach(() => {
  jest.useRealTimers();
});

const findUnlockButton = () =>
  screen.findByRole('button', { name: 'Unlock', disabled: false });

async function unlockApp() {
  await findUnlockButton();
  services.biometrics.authenticate.mockResolvedValueOnce(true);
  await pressButton('Unlock');
}

async function leaveApp({ minutes }) {
  await act(() => services.appState.setState('background'));
  jest.setSystemTime(Date.now() + minutes * 60 * 1000);
  await act(() => services.appState.setState('active'));
}

test('does not lock the sign-in screen', async () => {
  await launchApp(services);
  await screen.findByLabelText('Work e-mail');

  await leaveApp({ minutes: 10 });

  expect(screen.getByLabelText('Work e-mail')).toBeOnTheScreen();
});

describe('after a cold start', () => {
  beforeEach(async () => {
    await renderApp({ services, seed: insertEncounter });
    await findUnlockButton();
  });

  test('hides encounters from screen readers', async () => {
    await screen.findByText('JD, room 4', { includeHiddenElements: true });

    expect(screen.queryByText('JD, room 4')).toBeNull();
  });

  test('disables the controls under the lock', () => {
    expect(
      screen.getByLabelText('Settings', { includeHiddenElements: true }),
    ).toBeDisabled();
  });

  test('shows encounters after authentication', async () => {
    await unlockApp();

    expect(await screen.findByText('JD, room 4')).toBeOnTheScreen();
  });

  test('does not prompt again when a cancelled prompt closes', async () => {
    await leaveApp({ minutes: 0 });

    expect(services.biometrics.authenticate).toHaveBeenCalledTimes(1);
  });
});

describe('once unlocked', () => {
  beforeEach(async () => {
    await renderApp({ services, seed: insertEncounter });
    await unlockApp();
    await screen.findByText('JD, room 4');
  });

  test('stays unlocked after four minutes away', async () => {
    await leaveApp({ minutes: 4 });

    expect(screen.getByText('JD, room 4')).toBeOnTheScreen();
  });

  test('locks after five minutes away', async () => {
    await leaveApp({ minutes: 5 });

    expect(await findUnlockButton()).toBeOnTheScreen();
  });

  test('locks when the clock was set backwards while away', async () => {
    await leaveApp({ minutes: -1 });

    expect(await findUnlockButton()).toBeOnTheScreen();
  });

  test('covers the screen while the app is inactive', async () => {
    await act(() => services.appState.setState('inactive'));

    expect(screen.getByRole('img', { name: 'Windrow' })).toBeOnTheScreen();
  });

  test('locking hides an open dialog', async () => {
    await pressButton('More actions');
    await pressButton('Delete encounter');
    await screen.findByText('Delete this encounter?');

    await leaveApp({ minutes: 5 });

    await findUnlockButton();
    expect(screen.queryByText('Delete this encounter?')).toBeNull();
  });

  test('locking keeps typed text', async () => {
    await fireEvent.changeText(screen.getByRole('searchbox'), 'room');

    await leaveApp({ minutes: 5 });
    await unlockApp();

    expect(await screen.findByRole('searchbox')).toHaveDisplayValue('room');
  });

  test('locking leaves a recording running', async () => {
    await pressButton('New encounter');
    await fireEvent.changeText(
      await screen.findByLabelText('Patient label'),
      'AB',
    );
    await pressButton(/^Start/);
    await screen.findByRole('button', { name: /^Stop/ });

    await leaveApp({ minutes: 5 });

    expect(await screen.findByText('Still recording')).toBeOnTheScreen();
  });
});
