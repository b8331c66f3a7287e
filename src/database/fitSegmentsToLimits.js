import { MAX_SEGMENT_COUNT, MAX_SEGMENT_LENGTH } from '@constants/limits';
import { normalizeText, splitText } from '@utils/text';

// A 3-hour recording has about 400 chunks, so one segment for each of them
// fits in the last 1,000, with room left for typed details.
const JOIN_THRESHOLD_COUNT = MAX_SEGMENT_COUNT - 1000;

function joinSegments(segments) {
  return {
    ...segments[0],
    endMs: segments.at(-1).endMs,
    text: segments.map(({ text }) => text).join(' '),
  };
}

/**
 * Reshapes one chunk's recognized `segments` to the server's limits without
 * losing text. `storedCount` is the number that the encounter already has.
 */
export function fitSegmentsToLimits(segments, storedCount) {
  const shouldJoin =
    segments.length > 1 && storedCount + segments.length > JOIN_THRESHOLD_COUNT;
  return (shouldJoin ? [joinSegments(segments)] : segments).flatMap(segment =>
    splitText(normalizeText(segment.text), MAX_SEGMENT_LENGTH)
      .filter(text => text !== '')
      .map(text => ({ ...segment, text })),
  );
}
