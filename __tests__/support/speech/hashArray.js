import { createHash } from 'node:crypto';

/** Jest takes seconds to compare long typed arrays, so tests compare their SHA-256. */
export function hashArray(typedArray) {
  return createHash('sha256').update(typedArray).digest('hex');
}
