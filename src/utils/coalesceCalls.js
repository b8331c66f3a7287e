import { Mutex } from 'async-mutex';

/**
 * Returns a function that runs the async `task`, one run at a time. All calls
 * made during a run share the one run that follows it, and its promise.
 */
export function coalesceCalls(task) {
  const mutex = new Mutex();
  let nextRun = null;

  return function requestRun() {
    nextRun ??= mutex.runExclusive(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
