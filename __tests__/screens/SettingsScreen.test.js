import { screen, waitFor } from '@testing-library/react-native';
import { updateEncounter } from '@database/encounterRepository';
import { useSessionStore } from '@store/sessionStore';
import { insertEncounter } from '../support/factories';
import { pressButton, pressByRole } from '../support/pressByRole';
import { renderApp } from '../support/renderApp';
import { stubApi } from '../support/stubApi';

let deleteAccount;

beforeEach(() => {
  deleteAccount = jest.fn().mockResolvedValue();
  stubApi({ profile: { deleteAccount } });
});

async function openSettings(options) {
  await renderApp(options);
  await pressButton('Settings');
}

async function insertUnsyncedEncounter(database) {
  const { id } = await insertEncounter(database);
  await updateEncounter(database, id, { reason: 'Cough' });
}

test('turns auto-delete off', async () => {
  await openSettings();

  await pressByRole('switch', 'Auto-delete audio after finalize');

  await waitFor(() =>
    expect(useSessionStore.getState().user.autoDeleteAudio).toBe(false),
  );
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('says that the lock is off on a device with no passcode', async () => {
  await openSettings();

  expect(await screen.findByText(/Off. Set a passcode/)).toBeOnTheScreen();
});

test('signs out after confirmation', async () => {
  await openSettings();
  await pressButton('Sign out');
  await screen.findByRole('heading', { name: 'Sign out?' });

  await pressButton('Sign out');

  expect(await screen.findByLabelText('Work e-mail')).toHaveDisplayValue('');
});

test('warns of unsynced work before signing out', async () => {
  await openSettings({ seed: insertUnsyncedEncounter });

  await pressButton('Sign out');

  expect(await screen.findByText(/1 unsynced item/)).toBeOnTheScreen();
});

test('keeps unsynced work when sign-out is cancelled', async () => {
  await openSettings({ seed: insertUnsyncedEncounter });
  await pressButton('Sign out');

  await pressButton('Cancel');
  await pressButton('Back');

  expect(await screen.findByText('JD, room 4')).toBeOnTheScreen();
});

test('deletes the account after confirmation', async () => {
  await openSettings();

  await pressButton('Delete account');
  await pressButton('Delete everything');

  expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
  expect(deleteAccount).toHaveBeenCalledTimes(1);
});

test('stays signed in and shows an error when deletion fails', async () => {
  deleteAccount.mockRejectedValue(new Error('request failed'));
  await openSettings();

  await pressButton('Delete account');
  await pressButton('Delete everything');

  expect(await screen.findByText('Deletion didn’t finish')).toBeOnTheScreen();
});
