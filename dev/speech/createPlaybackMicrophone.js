import { SAMPLES_PER_MS } from '@constants/audio';

const BUFFER_DURATION_MS = 100;
export const BUFFER_SAMPLE_COUNT = BUFFER_DURATION_MS * SAMPLES_PER_MS;

/** Returns the microphone buffer at `offset` of `samples`, padded with silence. */
export function readMicrophoneBuffer(samples, offset) {
  const buffer = new Int16Array(BUFFER_SAMPLE_COUNT);
  buffer.set(samples.subarray(offset, offset + BUFFER_SAMPLE_COUNT));
  // A working microphone has noise. The recorder treats all-zero input as an interruption.
  buffer[0] = buffer[0] || 1;
  return buffer;
}

/**
 * A microphone that plays `samples` at `speedFactor` times real time, and then
 * silence. `start` continues from the last `stop`, or from the beginning once
 * every sample has been played.
 */
export function createPlaybackMicrophone({ samples, speedFactor = 1 }) {
  let offset = 0;
  let timer = null;
  const endListeners = [];

  return {
    async start(onSamples) {
      if (offset >= samples.length) {
        offset = 0;
      }
      let targetOffset = offset;
      timer = setInterval(() => {
        targetOffset += speedFactor * BUFFER_SAMPLE_COUNT;
        while (timer !== null && offset < targetOffset) {
          onSamples(readMicrophoneBuffer(samples, offset));
          offset += BUFFER_SAMPLE_COUNT;
        }
        if (offset >= samples.length) {
          endListeners.splice(0).forEach(listener => listener());
        }
      }, BUFFER_DURATION_MS);
    },

    async stop() {
      clearInterval(timer);
      timer = null;
    },

    async waitUntilPlayed() {
      if (offset < samples.length) {
        await new Promise(resolve => endListeners.push(resolve));
      }
    },
  };
}
