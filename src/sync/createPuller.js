import { countEncounters } from '@database/encounterRepository';
import { getSyncState, saveCursor } from '@database/syncStateRepository';

import { applyServerChanges } from './applyServerChanges';
import { getRetryDelayMs } from './backoff';
import { pullProfile } from './profileSync';
import { enqueueWholeAccount } from './reupload';

// Covers a network that blocks WebSockets, and a socket that died unnoticed.
const POLL_INTERVAL_MS = 60000;

/**
 * Runs one pull at a time. `onRecover` is called when a pull succeeds after a
 * failure, and `setState` receives the progress of the first one.
 */
export function createPuller({
  database,
  api,
  taskGroup,
  uploader,
  onRecover,
  setState,
}) {
  let failureCount = 0;
  let isProfileStale = false;
  let isRateLimited = false;
  let cancelNextPull = () => {};

  /** Resolves to whether the server has another page. */
  async function pullPage() {
    // On a slow link, a download would delay text that exists only on this device.
    await uploader.waitUntilIdle();
    const { cursor, isRestored } = await getSyncState(database);
    if (!isRestored) {
      const restoredEncounterCount = await countEncounters(database);
      setState({ isRestoring: true, restoredEncounterCount });
    }
    const page = await api.sync.pullChanges(cursor);
    if (page.cursor !== cursor || !isRestored) {
      await database.transaction(async transaction => {
        if (page.isReset) {
          await enqueueWholeAccount(transaction);
        }
        await applyServerChanges(transaction, page);
        await saveCursor(transaction, page);
      });
    }
    return page.hasMore;
  }

  async function pullUntilCurrent() {
    let hasMore = true;
    while (hasMore) {
      hasMore = await pullPage();
    }
    if (isProfileStale) {
      await pullProfile({ database, api });
      isProfileStale = false;
    }
    if (failureCount > 0) {
      await onRecover();
    }
  }

  function scheduleNextPull(delayMs) {
    cancelNextPull();
    cancelNextPull = taskGroup.startTimer(delayMs, () => {
      isRateLimited = false;
      pullChanges();
    });
  }

  const pullChanges = taskGroup.coalesceTask(async () => {
    if (isRateLimited) {
      return;
    }
    try {
      await pullUntilCurrent();
      failureCount = 0;
      scheduleNextPull(POLL_INTERVAL_MS);
    } catch (error) {
      failureCount += 1;
      isRateLimited = error.code === 'rate_limited';
      scheduleNextPull(
        error.retryAfterMs ??
          Math.min(getRetryDelayMs(failureCount), POLL_INTERVAL_MS),
      );
    } finally {
      setState({ isRestoring: false });
    }
  });

  return {
    pullChanges,
    /** A profile change does not move the cursor, so it is requested separately. */
    pullChangesAndProfile() {
      isProfileStale = true;
      return pullChanges();
    },
  };
}
