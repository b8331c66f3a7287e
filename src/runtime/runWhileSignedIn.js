import { Mutex } from 'async-mutex';
import { useSessionStore } from '@store/sessionStore';
import { startTokenRefresh } from './startTokenRefresh';

/** Returns no languages until profile setup is complete. */
const getProfileLanguages = ({ user }) =>
  user?.displayName ? user.spokenLanguages : [];

/**
 * Runs sync, speech model downloads and token refresh whenever a user is
 * signed in. Returns an async function that stops them.
 */
export function runWhileSignedIn({
  services,
  api,
  session,
  speechModels,
  syncEngine,
}) {
  const mutex = new Mutex();
  const startWorkers = () =>
    mutex.runExclusive(() =>
      Promise.all([syncEngine.start(), speechModels.start()]),
    );
  const stopWorkers = () =>
    mutex.runExclusive(() =>
      Promise.all([syncEngine.stop(), speechModels.stop()]),
    );

  function handleSessionChange(state, previousState) {
    if (state.status !== previousState.status) {
      if (state.status === 'signedIn') {
        startWorkers();
      } else {
        stopWorkers();
      }
    }
    // Only new languages are added, so a model removed in Settings stays removed.
    const addedLanguages = getProfileLanguages(state).filter(
      language => !getProfileLanguages(previousState).includes(language),
    );
    if (addedLanguages.length > 0) {
      speechModels.addLanguages(addedLanguages);
    }
  }

  const initialState = useSessionStore.getState();
  const isNewSignIn =
    initialState.status === 'signedIn' && !initialState.isRestoredSession;
  handleSessionChange(initialState, {
    status: 'signedOut',
    user: isNewSignIn ? null : initialState.user,
  });
  const unsubscribe = useSessionStore.subscribe(handleSessionChange);
  const stopTokenRefresh = startTokenRefresh({ services, api, session });

  return () => {
    unsubscribe();
    stopTokenRefresh();
    return stopWorkers();
  };
}
