/* global performance */

export const LOCK_TIMEOUT_MINUTES = 5;

const LOCK_TIMEOUT_MS = LOCK_TIMEOUT_MINUTES * 60 * 1000;
const CLOCK_DRIFT_TOLERANCE_MS = 2000;

export function readClocks() {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/**
 * `start` and `end` come from `readClocks`. Neither clock is enough alone: the user can set the wall
 * clock, and the monotonic clock can stop while the device sleeps. A wall clock that fell behind the
 * monotonic one was set backwards, which counts as a timeout.
 */
export function hasLockTimeoutElapsed(start, end) {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;

  return (
    Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS ||
    wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS
  );
}
