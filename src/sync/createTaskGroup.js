import { coalesceCalls } from '@utils/coalesceCalls';

/** Owns background tasks and timers, so that one `stop` ends them all. */
export function createTaskGroup() {
  const abortController = new AbortController();
  const { signal } = abortController;
  const runningTasks = new Set();
  const timeoutIds = new Set();

  /** Starts an async `task` unless the group has stopped. The result never rejects. */
  async function runTask(task) {
    if (signal.aborted) {
      return;
    }
    const runningTask = task().catch(error =>
      console.warn(`sync task failed: ${error.message}`),
    );
    runningTasks.add(runningTask);
    await runningTask;
    runningTasks.delete(runningTask);
  }

  /** Returns a function that cancels the timer. */
  function startTimer(delayMs, callback) {
    if (signal.aborted) {
      return () => {};
    }
    const timeoutId = setTimeout(() => {
      timeoutIds.delete(timeoutId);
      callback();
    }, delayMs);
    timeoutIds.add(timeoutId);
    return () => {
      timeoutIds.delete(timeoutId);
      clearTimeout(timeoutId);
    };
  }

  /** Returns a function that requests a run of `task`. Runs do not overlap. */
  function coalesceTask(task) {
    return coalesceCalls(() => runTask(task));
  }

  /** Aborts `signal`, and resolves when no task is running. */
  async function stop() {
    abortController.abort();
    timeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
    await Promise.all(runningTasks);
  }

  return { signal, runTask, startTimer, coalesceTask, stop };
}
