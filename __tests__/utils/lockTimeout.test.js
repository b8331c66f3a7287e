import { hasLockTimeoutElapsed } from '@utils/lockTimeout';

const start = { wallMs: 1e12, monotonicMs: 5000 };

test.each([
  ['299 s pass', 299, 299, false],
  ['300 s pass', 300, 300, true],
  ['the device sleeps for an hour', 3600, 10, true],
  ['the clock is set to before the start', -60, 10, true],
  ['the clock is set back to just after the start', 10, 3600, true],
  ['the clock is set back after a sleep', 10, 45, true],
  ['the clock is corrected by a second', 59, 60, false],
])(
  'when %s (wall %i s, monotonic %i s), returns %s',
  (_, wallElapsedSec, monotonicElapsedSec, expectedResult) => {
    const end = {
      wallMs: start.wallMs + wallElapsedSec * 1000,
      monotonicMs: start.monotonicMs + monotonicElapsedSec * 1000,
    };

    expect(hasLockTimeoutElapsed(start, end)).toBe(expectedResult);
  },
);
