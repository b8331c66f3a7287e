import { getUser, saveServerUser } from '@database/userRepository';
import { useSessionStore } from '@store/sessionStore';
import { TOKEN_SECRET } from './secretNames';

/** Holds the token, and keeps the keychain and the session store in step with it. */
export function createSession({ database, keychain }) {
  let token = null;

  async function saveToken(nextToken) {
    token = nextToken;
    await keychain.setSecret(TOKEN_SECRET, nextToken);
  }

  return {
    getToken: () => token,
    saveToken,

    async restore() {
      const user = await getUser(database);
      token = user && (await keychain.getSecret(TOKEN_SECRET));
      const isSignedIn = token !== null;
      useSessionStore.setState({
        status: isSignedIn ? 'signedIn' : 'signedOut',
        user,
        isSessionExpired: user !== null && !isSignedIn,
        isRestoredSession: isSignedIn,
      });
    },

    async begin(signInResult) {
      await saveServerUser(database, signInResult.user);
      await saveToken(signInResult.token);
      useSessionStore.setState({
        status: 'signedIn',
        user: await getUser(database),
        isSessionExpired: false,
        isRestoredSession: false,
      });
    },

    /** Returns to sign-in. The data, the SyncOps and any recording remain. */
    async expire() {
      token = null;
      useSessionStore.setState({ status: 'signedOut', isSessionExpired: true });
      await keychain.removeSecret(TOKEN_SECRET);
    },

    /** Drops the token from memory, so that late replies to it are ignored. */
    close() {
      token = null;
    },
  };
}
