import { classifySpeakers } from './classifySpeakers';

/** Adds the speaker and language to a Recognizer's segments, and `offsetMs` to their times. */
export function labelSegments(
  segments,
  { offsetMs, language, previousSegment },
) {
  const speakers = classifySpeakers({
    texts: segments.map(segment => segment.text),
    language,
    previousSegment,
  });
  return segments.map(({ startMs, endMs, text }, index) => ({
    startMs: Math.round(offsetMs + startMs),
    endMs: Math.round(offsetMs + endMs),
    speaker: speakers[index],
    language,
    text,
  }));
}
