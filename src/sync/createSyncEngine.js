import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { requeueSentDraftRequests } from '@database/draftRequestRepository';
import { retrySyncOps } from '@database/syncOpRepository';

import { startSyncWorkers } from './startSyncWorkers';

/**
 * Keeps SQLite and the server in step between `start` and `stop`. It follows
 * the network and database commits, so no caller has to trigger a sync.
 */
export function createSyncEngine({ database, api, services, getToken }) {
  const { getState, setState, subscribe } = createStore(() => ({
    isRestoring: false,
    restoredEncounterCount: 0,
  }));
  const mutex = new Mutex();
  let workers = null;
  let unsubscribeNetwork = null;

  async function stopWorkers() {
    await workers?.stop();
    workers = null;
    // Their replies can no longer arrive. On a full disk, the next call requeues them.
    await requeueSentDraftRequests(database).catch(() => {});
  }

  function startWorkers() {
    workers ??= startSyncWorkers({
      database,
      api,
      services,
      getToken,
      setState,
    });
  }

  return {
    getState,
    subscribe,

    async start() {
      // This requeues the requests that were in flight when the app was killed.
      mutex.runExclusive(stopWorkers);
      unsubscribeNetwork = services.network.subscribe(isOnline =>
        mutex.runExclusive(isOnline ? startWorkers : stopWorkers),
      );
      await mutex.waitForUnlock();
    },

    /** Cancels all requests. Nothing uses the database once this resolves. */
    stop() {
      unsubscribeNetwork?.();
      return mutex.runExclusive(stopWorkers);
    },

    retry: encounterId => retrySyncOps(database, [encounterId]),

    /** Retries failures, uploads and pulls. Resolves when that ends, successfully or not. */
    async syncNow() {
      await mutex.waitForUnlock();
      await workers?.syncNow();
    },
  };
}
