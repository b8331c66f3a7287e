import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { startRuntime } from './startRuntime';

/**
 * Owns the current runtime. Erasing the phone's data replaces the runtime, so
 * that no reply still in flight can write to the next user's database.
 */
export function createLauncher(services) {
  const store = createStore(() => ({
    runtime: null,
    error: null,
    retry: null,
  }));
  const mutex = new Mutex();

  async function stopRuntime() {
    const { runtime } = store.getState();
    store.setState(store.getInitialState());
    await runtime?.stop();
  }

  function launch(options = {}) {
    return mutex.runExclusive(async () => {
      try {
        await stopRuntime();
        if (options.shouldErase) {
          // A launch with no database removes the secrets, audio and PDFs, so
          // a wipe that is interrupted after this line finishes by itself.
          await services.database.remove();
        }
        const runtime = await startRuntime({
          services,
          signInResult: options.signInResult,
          eraseDevice: signInResult =>
            launch({ shouldErase: true, signInResult }),
        });
        store.setState({ runtime });
      } catch (error) {
        store.setState({ error, retry: () => launch(options) });
      }
    });
  }

  return {
    store,
    start: () => launch(),
    stop: () => mutex.runExclusive(stopRuntime),
  };
}
