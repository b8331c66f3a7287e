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

  /**
   * Returns a function that runs `task` after the run in progress, and resolves
   * when it is done. All calls made during one run share the next run.
   */
  function coalesceTask(task) {
    let lastRun = Promise.resolve();
    let isQueued = false;
    return () => {
      if (!isQueued) {
        isQueued = true;
        lastRun = lastRun.then(() => {
          isQueued = false;
          return runTask(task);
        });
      }
      return lastRun;
    };
  }

  /** Aborts `signal`, and resolves when no task is running. */
  async function stop() {
    abortController.abort();
    timeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
    await Promise.all(runningTasks);
  }

  return { signal, runTask, startTimer, coalesceTask, stop };
}
