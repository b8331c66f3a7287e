import { FRAME_MS } from './frameEnergy';

/** A shorter silence does not end an utterance. */
export const MIN_PAUSE_MS = 500;

const NOISE_FLOOR_QUANTILE = 0.1;
// Applies to digital silence, whose energy is zero.
const MIN_NOISE_ENERGY = 1;
// 4 dB. Low, because a false detection costs one decode and a miss loses speech.
const SPEECH_TO_NOISE_RATIO = 2.5;

function estimateNoiseEnergy(energies) {
  const sortedEnergies = new Float64Array(energies).sort();
  const quantileIndex = Math.floor(energies.length * NOISE_FLOOR_QUANTILE);
  return Math.max(MIN_NOISE_ENERGY, sortedEnergies[quantileIndex]);
}

/**
 * Returns `[{startMs, endMs}]` for the sounds in `energies`. The threshold is
 * relative to their own noise floor, so it follows a quiet voice and a loud room.
 */
export function findUtterances(energies, minPauseMs = MIN_PAUSE_MS) {
  const threshold = estimateNoiseEnergy(energies) * SPEECH_TO_NOISE_RATIO;
  const utterances = [];
  energies.forEach((energy, frame) => {
    if (energy <= threshold) {
      return;
    }
    const startMs = frame * FRAME_MS;
    const endMs = startMs + FRAME_MS;
    const lastUtterance = utterances.at(-1);
    if (lastUtterance && startMs - lastUtterance.endMs < minPauseMs) {
      lastUtterance.endMs = endMs;
    } else {
      utterances.push({ startMs, endMs });
    }
  });
  return utterances;
}
