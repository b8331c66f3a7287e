import { waitFor } from '@testing-library/react-native';
import { queueDraftRequest } from '@database/draftRequestRepository';
import { getEncounter } from '@database/encounterRepository';
import { countPendingSyncOps } from '@database/syncOpRepository';
import { DATABASE_KEY_SECRET, TOKEN_SECRET } from '@runtime/secretNames';
import { useSessionStore } from '@store/sessionStore';
import { synthesizeScriptedAudio } from '../../dev/speech/scriptedAudio';
import { setUpRuntimes } from '../support/app/setUpRuntimes';
import { buildEncounterInput, insertEncounter } from '../support/factories';
import { setUpDevServer } from '../support/setUpDevServer';

const server = setUpDevServer();
const { launchSignedIn } = setUpRuntimes(server);
let phone;
let services;
let runtime;

beforeEach(async () => {
  phone = await launchSignedIn();
  services = phone.services;
  runtime = phone.getRuntime();
});

async function startRecording() {
  const encounterId = await runtime.recorder.startEncounter(
    buildEncounterInput(),
  );
  services.microphone.emitSamples(synthesizeScriptedAudio({ lineCount: 2 }));
  return encounterId;
}

const waitUntilSynced = () =>
  waitFor(async () =>
    expect(await countPendingSyncOps(runtime.database)).toBe(0),
  );

describe('countUnsyncedItems', () => {
  test('is zero when everything is on the server', async () => {
    expect(await runtime.account.countUnsyncedItems()).toBe(0);
  });

  test('counts a recording in progress', async () => {
    await runtime.recorder.startEncounter(buildEncounterInput());
    await waitUntilSynced();

    expect(await runtime.account.countUnsyncedItems()).toBeGreaterThan(0);
  });

  test('counts an encounter that waits for its speech model', async () => {
    services.recognizer.isLanguageAvailable.mockResolvedValue(false);
    const encounterId = await startRecording();
    await runtime.recorder.stop(encounterId);
    await waitFor(async () =>
      expect(await getEncounter(runtime.database, encounterId)).toMatchObject({
        status: 'captured',
        syncState: 'synced',
      }),
    );

    expect(await runtime.account.countUnsyncedItems()).toBe(1);
  });

  test('counts a queued draft', async () => {
    services.network.setOnline(false);
    const { id: encounterId } = await insertEncounter(runtime.database);
    await queueDraftRequest(runtime.database, {
      encounterId,
      type: 'handoff',
      language: 'en',
    });

    expect(await runtime.account.countUnsyncedItems()).toBe(1);
  });
});

describe('signOut while offline and recording', () => {
  let encounterId;

  beforeEach(async () => {
    services.network.setOnline(false);
    encounterId = await startRecording();
  });

  test('returns to a first sign-in', async () => {
    await runtime.account.signOut();

    expect(useSessionStore.getState()).toEqual(
      useSessionStore.getInitialState(),
    );
  });

  test('removes the rows', async () => {
    await runtime.account.signOut();

    const { database } = phone.getRuntime();
    expect(await getEncounter(database, encounterId)).toBeNull();
  });

  test('removes audio and PDFs', async () => {
    await services.pdfRenderer.renderPdf({ html: 'note', fileName: 'note' });

    await runtime.account.signOut();

    expect(services.fileSystem.listFilePaths()).toEqual([]);
  });

  test('stops the microphone', async () => {
    await runtime.account.signOut();

    expect(services.microphone.isStarted()).toBe(false);
  });

  test('removes the token', async () => {
    await runtime.account.signOut();

    expect(await services.keychain.getSecret(TOKEN_SECRET)).toBeNull();
  });

  test('replaces the database key', async () => {
    const key = await services.keychain.getSecret(DATABASE_KEY_SECRET);

    await runtime.account.signOut();

    expect(await services.keychain.getSecret(DATABASE_KEY_SECRET)).not.toBe(
      key,
    );
  });

  test('repeats a failed wipe on retry', async () => {
    jest
      .spyOn(services.database, 'remove')
      .mockRejectedValueOnce(new Error('EIO'));
    await runtime.account.signOut();

    await phone.launcher.store.getState().retry();

    expect(useSessionStore.getState().user).toBeNull();
  });
});

test('ends the session on the server at sign-out', async () => {
  const token = await services.keychain.getSecret(TOKEN_SECRET);

  await runtime.account.signOut();

  await waitFor(async () => {
    const response = await fetch(`${server.baseUrl}/me`, {
      headers: { Authorization: `Bearer ${token}` },
    });
    expect(response.status).toBe(401);
  });
});

test('starts a new account for the same address after deleteAccount', async () => {
  const deletedUserId = useSessionStore.getState().user.id;

  await runtime.account.deleteAccount();
  await phone.signIn(phone.email);

  expect(useSessionStore.getState().user.id).not.toBe(deletedUserId);
});
