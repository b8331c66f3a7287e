import { SAMPLES_PER_MS } from '@constants/audio';

const TIMEOUT_MS = 3000;
const CHECK_INTERVAL_MS = 250;

/** Real audio has noise, so this usually reads one sample. */
function countTrailingZeros(samples) {
  let index = samples.length;
  while (index > 0 && samples[index - 1] === 0) {
    index -= 1;
  }
  return samples.length - index;
}

/**
 * The recorder library reports no interruptions. When a call takes the
 * microphone, it delivers either no data or only zeros.
 */
export function createInterruptionDetector({ isDecoding, onInterruption }) {
  let timer = null;
  let timeWithoutDataMs = 0;
  let zeroSampleCount = 0;

  // Ticks are counted in place of clock time, so a blocked JavaScript thread is not a timeout.
  function checkForData() {
    // A decode delays the microphone's events.
    if (!isDecoding()) {
      timeWithoutDataMs += CHECK_INTERVAL_MS;
    }
    if (timeWithoutDataMs >= TIMEOUT_MS) {
      onInterruption();
    }
  }

  return {
    start() {
      timer = setInterval(checkForData, CHECK_INTERVAL_MS);
    },

    stop: () => clearInterval(timer),

    inspectSamples(samples) {
      timeWithoutDataMs = 0;
      const zeroCount = countTrailingZeros(samples);
      zeroSampleCount =
        zeroCount === samples.length ? zeroSampleCount + zeroCount : zeroCount;
      if (zeroSampleCount >= TIMEOUT_MS * SAMPLES_PER_MS) {
        onInterruption();
      }
    },
  };
}
