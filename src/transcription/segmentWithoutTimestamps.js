import { splitSentences } from './splitSentences';
import { getSourceTimeMs, getTotalDurationMs } from './timeRanges';

const MAX_PAUSE_DISTANCE_MS = 1200;

/** Returns the nearest of `pauseOffsetsMs`, or `offsetMs` itself when none is near. */
function alignWithPause(offsetMs, pauseOffsetsMs) {
  const getDistanceMs = pauseOffsetMs => Math.abs(pauseOffsetMs - offsetMs);
  const [nearestOffsetMs] = pauseOffsetsMs
    .filter(candidate => getDistanceMs(candidate) <= MAX_PAUSE_DISTANCE_MS)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
  return nearestOffsetMs ?? offsetMs;
}

/**
 * Splits `text` into sentences and estimates their times, assuming that it was
 * spoken at a constant rate during `utterances`. Offsets count speech time only.
 */
export function segmentWithoutTimestamps(text, utterances) {
  const speechDurationMs = getTotalDurationMs(utterances);
  const pauseOffsetsMs = utterances.map((_, index) =>
    getTotalDurationMs(utterances.slice(0, index + 1)),
  );
  let remainingLength = text.length;
  let endOffsetMs = 0;

  return splitSentences(text).map(sentence => {
    const startOffsetMs = endOffsetMs;
    const msPerCharacter = (speechDurationMs - startOffsetMs) / remainingLength;
    remainingLength -= sentence.length;
    endOffsetMs = alignWithPause(
      startOffsetMs + sentence.length * msPerCharacter,
      pauseOffsetsMs.filter(offsetMs => offsetMs > startOffsetMs),
    );
    return {
      startMs: getSourceTimeMs(utterances, startOffsetMs),
      // The last millisecond is mapped, so that the following pause is excluded.
      endMs: getSourceTimeMs(utterances, endOffsetMs - 1) + 1,
      text: sentence,
    };
  });
}
