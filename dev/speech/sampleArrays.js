import { SAMPLES_PER_MS } from '@constants/audio';
import { concatenateSamples } from '@utils/concatenateSamples';

/**
 * Joins `clips` (`[{text, samples}]`) with `pauseMs` of silence after each.
 * Returns `{samples, utterances: [{text, startMs, endMs}]}`.
 */
export function joinClips(clips, pauseMs) {
  const pause = new Int16Array(pauseMs * SAMPLES_PER_MS);
  const utterances = [];
  let startMs = 0;
  for (const { text, samples } of clips) {
    const endMs = startMs + samples.length / SAMPLES_PER_MS;
    utterances.push({ text, startMs, endMs });
    startMs = endMs + pauseMs;
  }
  return {
    samples: concatenateSamples(clips.flatMap(clip => [clip.samples, pause])),
    utterances,
  };
}

/** Returns `samples` plus white noise within ±`amplitude`. The noise is the same in every call. */
export function addNoise(samples, amplitude = 50) {
  // The Park-Miller pseudorandom number generator.
  const modulus = 2147483647;
  let state = 1;
  return samples.map(sample => {
    state = (state * 48271) % modulus;
    return sample + amplitude * ((2 * state) / modulus - 1);
  });
}

export function generateNoise(durationMs, amplitude) {
  return addNoise(new Int16Array(durationMs * SAMPLES_PER_MS), amplitude);
}
