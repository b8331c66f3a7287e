import { Mutex } from 'async-mutex';

/**
 * Counts references to the one background task, because a recording can start
 * while the previous one is still being transcribed.
 */
export function createSharedBackgroundTask(
  backgroundTask,
  getNotificationText,
) {
  const mutex = new Mutex();
  let referenceCount = 0;

  return {
    acquire: () =>
      mutex.runExclusive(async () => {
        if (referenceCount === 0) {
          await backgroundTask.start(getNotificationText());
        }
        referenceCount += 1;
      }),

    release: () =>
      mutex.runExclusive(async () => {
        referenceCount -= 1;
        if (referenceCount === 0) {
          await backgroundTask.stop();
        }
      }),
  };
}
