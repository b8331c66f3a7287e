import { waitFor } from '@testing-library/react-native';
import { createEncounter, getEncounter } from '@database/encounterRepository';
import { useSessionStore } from '@store/sessionStore';
import { setUpRuntimes } from '../support/app/setUpRuntimes';
import { generateEmail } from '../support/app/userActions';
import { buildEncounterInput } from '../support/factories';
import { setUpDevServer } from '../support/setUpDevServer';

const server = setUpDevServer();
const { launch, launchSignedIn } = setUpRuntimes(server);
let phone;

beforeEach(async () => {
  phone = await launchSignedIn();
});

const waitForSession = expectedState =>
  waitFor(() =>
    expect(useSessionStore.getState()).toMatchObject(expectedState),
  );

const revokeSession = () =>
  phone.getRuntime().api.sessions.revokeSession('current');

const readEncounter = id => getEncounter(phone.getRuntime().database, id);

test('restores the session offline after a restart', async () => {
  await phone.launcher.stop();
  phone.services.network.setOnline(false);

  await launch(phone.services);

  expect(useSessionStore.getState()).toMatchObject({
    status: 'signedIn',
    isRestoredSession: true,
    user: { email: phone.email },
  });
});

test('keeps recording when the session is revoked', async () => {
  await phone.getRuntime().recorder.startEncounter(buildEncounterInput());

  await revokeSession();

  await waitForSession({ status: 'signedOut' });
  expect(phone.services.microphone.isStarted()).toBe(true);
});

test('wipes the phone when the server reports that the account was deleted', async () => {
  await phone.getRuntime().api.profile.deleteAccount();

  await waitFor(() => expect(useSessionStore.getState().user).toBeNull());
});

describe('after a 401 with an unsynced encounter', () => {
  let encounterId;

  beforeEach(async () => {
    const { database } = phone.getRuntime();
    phone.services.network.setOnline(false);
    encounterId = (await createEncounter(database, buildEncounterInput())).id;
    await revokeSession();
    phone.services.network.setOnline(true);
    await waitForSession({ status: 'signedOut', isSessionExpired: true });
  });

  test('uploads it when the same user signs in', async () => {
    await phone.signIn(phone.email);

    await waitFor(async () =>
      expect((await readEncounter(encounterId)).syncState).toBe('synced'),
    );
  });

  test('tells a different user how many items a wipe would lose', async () => {
    const confirmErase = jest.fn().mockResolvedValue(false);

    await phone.signIn(generateEmail(), confirmErase);

    expect(confirmErase).toHaveBeenCalledWith({ unsyncedCount: 1 });
  });

  test('keeps it, signed out, when a different user declines the wipe', async () => {
    await phone.signIn(generateEmail(), async () => false);

    expect(useSessionStore.getState().status).toBe('signedOut');
    expect(await readEncounter(encounterId)).not.toBeNull();
  });

  test('erases it and signs in a different user who confirms', async () => {
    const email = generateEmail();

    await phone.signIn(email, async () => true);

    await waitForSession({ status: 'signedIn', user: { email } });
    expect(await readEncounter(encounterId)).toBeNull();
  });
});
