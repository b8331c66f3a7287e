const BASE_TIMEOUT_MS = 20000;

// One of four concurrent requests on a 100 kbit/s link.
const SLOW_LINK_BYTES_PER_MS = 3;

/** Returns a timeout in which a slow link can carry `byteCount` bytes. */
export function getTimeoutMs(byteCount = 0) {
  return BASE_TIMEOUT_MS + Math.ceil(byteCount / SLOW_LINK_BYTES_PER_MS);
}
