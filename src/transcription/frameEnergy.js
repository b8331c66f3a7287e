import { SAMPLES_PER_MS } from '@constants/audio';

export const FRAME_MS = 50;
export const FRAME_SAMPLE_COUNT = FRAME_MS * SAMPLES_PER_MS;

// A cutoff near 270 Hz, which removes DC offset, mains hum and ventilation rumble.
const HIGH_PASS_COEFFICIENT = 0.9;

/** Returns the mean square of the high-pass filtered frame at `startSample`. */
function measureFrameEnergy(samples, startSample) {
  const endSample = startSample + FRAME_SAMPLE_COUNT;
  let previousSample = samples[startSample];
  let filtered = 0;
  let sum = 0;
  for (let index = startSample; index < endSample; index++) {
    const sample = samples[index];
    filtered = HIGH_PASS_COEFFICIENT * (filtered + sample - previousSample);
    previousSample = sample;
    sum += filtered * filtered;
  }
  return sum / FRAME_SAMPLE_COUNT;
}

/**
 * Returns the energy of each complete frame of `samples`. This is the only loop
 * over samples: the level meter, chunk cuts and utterances all use its result.
 */
export function measureFrameEnergies(samples) {
  return Array.from(
    { length: Math.floor(samples.length / FRAME_SAMPLE_COUNT) },
    (_, frame) => measureFrameEnergy(samples, frame * FRAME_SAMPLE_COUNT),
  );
}

/**
 * Returns the center of the quietest 200 ms between `startMs` and `endMs`. A
 * shorter window could select the closure of a consonant inside a word.
 */
export function findQuietestTimeMs(energies, startMs, endMs) {
  let quietest = { frame: null, energy: Infinity };
  const lastFrame = endMs / FRAME_MS - 2;
  for (let frame = startMs / FRAME_MS + 2; frame <= lastFrame; frame++) {
    const innerEnergy = energies[frame - 1] + energies[frame];
    const energy = 2 * innerEnergy + energies[frame - 2] + energies[frame + 1];
    if (energy <= quietest.energy) {
      quietest = { frame, energy };
    }
  }
  return quietest.frame * FRAME_MS;
}
