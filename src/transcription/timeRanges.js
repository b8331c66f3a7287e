// A range is `{startMs, endMs}`. A list of ranges is sorted and has no overlaps.
import { SAMPLES_PER_MS } from '@constants/audio';
import { concatenateSamples } from '@utils/concatenateSamples';

export function getTotalDurationMs(ranges) {
  return ranges.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);
}

/** Extends each range by `paddingMs`, within 0 to `durationMs`, and merges those that meet. */
export function padRanges(ranges, paddingMs, durationMs) {
  const paddedRanges = [];
  for (const range of ranges) {
    const startMs = Math.max(0, range.startMs - paddingMs);
    const endMs = Math.min(durationMs, range.endMs + paddingMs);
    const lastRange = paddedRanges.at(-1);
    if (lastRange && startMs <= lastRange.endMs) {
      lastRange.endMs = endMs;
    } else {
      paddedRanges.push({ startMs, endMs });
    }
  }
  return paddedRanges;
}

/** Returns the samples inside `ranges`, concatenated. */
export function extractRanges(samples, ranges) {
  return concatenateSamples(
    ranges.map(({ startMs, endMs }) =>
      samples.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS),
    ),
  );
}

/** Converts a time in the concatenation of `ranges` to a time in their source. */
export function getSourceTimeMs(ranges, offsetMs) {
  let remainingMs = offsetMs;
  for (const { startMs, endMs } of ranges) {
    if (startMs + remainingMs < endMs) {
      return startMs + remainingMs;
    }
    remainingMs -= endMs - startMs;
  }
  return ranges.at(-1).endMs;
}
