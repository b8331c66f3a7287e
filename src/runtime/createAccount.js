import { countUntranscribedChunks } from '@database/audioChunkRepository';
import { countPendingDraftRequests } from '@database/draftRequestRepository';
import { countPendingSyncOps } from '@database/syncOpRepository';
import { getUser } from '@database/userRepository';

/** The account actions that screens call. */
export function createAccount({
  services,
  database,
  api,
  session,
  recorder,
  eraseDevice,
}) {
  /** Counts everything that erasing this phone would lose. */
  async function countUnsyncedItems() {
    const recordingCount = recorder.getState().status === 'idle' ? 0 : 1;
    return (
      recordingCount +
      (await countUntranscribedChunks(database)) +
      (await countPendingSyncOps(database)) +
      (await countPendingDraftRequests(database))
    );
  }

  /** Resolves to false when the user declines to erase another user's data. */
  async function signIn({ email, code, confirmErase }) {
    const signInResult = await api.auth.verifyCode({
      email,
      code,
      deviceName: services.deviceInfo.getDeviceName(),
    });
    const previousUser = await getUser(database);
    if (previousUser === null || previousUser.id === signInResult.user.id) {
      await session.begin(signInResult);
      return true;
    }
    if (!(await confirmErase({ unsyncedCount: await countUnsyncedItems() }))) {
      return false;
    }
    await eraseDevice(signInResult);
    return true;
  }

  async function signOut() {
    // The wipe does not wait for the server. When this request fails, the wipe
    // still destroys the only copy of the token, and the session expires.
    api.sessions.revokeSession('current').catch(() => {});
    await eraseDevice();
  }

  async function deleteAccount() {
    await api.profile.deleteAccount();
    await eraseDevice();
  }

  return { countUnsyncedItems, signIn, signOut, deleteAccount };
}
