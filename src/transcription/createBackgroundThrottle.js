// iOS ends a background app that uses over 48 CPU-seconds a minute. A decode
// runs on two threads, so idling for twice its duration keeps usage at 40.
const IDLE_TO_DECODE_RATIO = 2;
// Bounds the delay when the app was suspended, or the clock changed, during a decode.
const MAX_DELAY_MS = 40000;

/** Limits the CPU usage of a transcription backlog while the app is in the background. */
export function createBackgroundThrottle(appState) {
  let timer = null;
  let endDelay = () => {};
  let delay = Promise.resolve();

  return {
    /** Starts the delay that must follow a decode of `durationMs`. */
    recordDecode(durationMs) {
      if (appState.getState() !== 'background') {
        return;
      }
      delay = new Promise(resolve => {
        const unsubscribe = appState.subscribe(() => endDelay());
        endDelay = () => {
          clearTimeout(timer);
          unsubscribe();
          resolve();
        };
      });
      timer = setTimeout(
        endDelay,
        Math.min(MAX_DELAY_MS, durationMs * IDLE_TO_DECODE_RATIO),
      );
    },
    waitForDelay: () => delay,
    cancelDelay: () => endDelay(),
  };
}
