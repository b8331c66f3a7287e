import { screen } from '@testing-library/react-native';
import {
  EMPTY_LIST_TEXT,
  generateEmail,
  installApp,
  openNewEncounter,
  recordEncounter,
  saveProfile,
  setOnline,
  signIn,
  signUp,
  startRecording,
} from '../support/app/userActions';
import { pressButton } from '../support/pressByRole';
import { setUpDevServer } from '../support/setUpDevServer';

const server = setUpDevServer();

describe('acceptance check 1: first sign-in', () => {
  beforeEach(async () => {
    await installApp(server);
    await signIn(server, generateEmail());
  });

  test('opens profile setup after a valid code', async () => {
    expect(
      await screen.findByRole('heading', { name: 'Set up your profile' }),
    ).toBeOnTheScreen();
  });

  test('shows the empty Encounters list after the profile is saved', async () => {
    await saveProfile();

    expect(await screen.findByText(EMPTY_LIST_TEXT)).toBeOnTheScreen();
  });
});

describe('acceptance check 10: sign-out with pending sync items', () => {
  test('warns of unsynced data', async () => {
    const { services } = await signUp(server);
    await setOnline(services, false);
    await recordEncounter(services);
    await pressButton('Back');

    await pressButton('Settings');
    await pressButton('Sign out');

    expect(await screen.findByText(/unsynced items/)).toBeOnTheScreen();
  });
});

describe('acceptance check 12: deleting an encounter', () => {
  let email;

  beforeEach(async () => {
    const account = await signUp(server);
    email = account.email;
    await recordEncounter(account.services);
    await pressButton('Back');
    await screen.findByRole('img', { name: 'Synced' });
    await pressButton(/^More actions/);
    await pressButton('Delete encounter');
    await pressButton('Delete');
  });

  test('removes it from the list', async () => {
    expect(await screen.findByText(EMPTY_LIST_TEXT)).toBeOnTheScreen();
  });

  test('leaves it absent after a reinstall and sign-in', async () => {
    // A second encounter shows when the upload, and then the restore, is complete.
    await openNewEncounter('MK, room 9');
    await startRecording();
    await pressButton('Stop');
    await screen.findByText('Ready');
    await pressButton('Back');
    await screen.findByRole('img', { name: 'Synced' });
    await screen.unmount();

    await installApp(server);
    await signIn(server, email);

    await screen.findByText('MK, room 9');
    expect(screen.queryByText('JD, room 4')).not.toBeOnTheScreen();
  });
});
