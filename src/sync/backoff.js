const RETRY_DELAYS_MS = [5000, 30000, 120000, 600000];

/** Returns the wait after `failureCount` consecutive failures. */
export function getRetryDelayMs(failureCount) {
  return RETRY_DELAYS_MS[failureCount - 1] ?? RETRY_DELAYS_MS.at(-1);
}
