// Each line of the scripted visit is a tone followed by a pause. The sample in
// the middle of the tone is a marker that encodes the line's index, so exactly
// one chunk contains each line, wherever the stream is cut.
import { SAMPLES_PER_MS } from '@constants/audio';

import { SCRIPTED_VISIT } from './scriptedVisit';

const TONE_DURATION_MS = 2600;
const TONE_SAMPLE_COUNT = TONE_DURATION_MS * SAMPLES_PER_MS;
const TONE_AMPLITUDE = 6000;
const TONE_PERIOD_MS = 4;
const SYLLABLE_DURATION_MS = 260;
const FIRST_MARKER_VALUE = 10000;

export const LINE_DURATION_MS = 3500;
const LINE_SAMPLE_COUNT = LINE_DURATION_MS * SAMPLES_PER_MS;

const tone = Int16Array.from({ length: TONE_SAMPLE_COUNT }, (_, index) => {
  const timeMs = index / SAMPLES_PER_MS;
  const envelope = Math.sin((Math.PI * timeMs) / SYLLABLE_DURATION_MS);
  const carrier = Math.sin((2 * Math.PI * timeMs) / TONE_PERIOD_MS);
  return TONE_AMPLITUDE * envelope * carrier;
});

/** Returns the audio of `lineCount` lines. After its last line the script repeats. */
export function synthesizeScriptedAudio({
  firstLineIndex = 0,
  lineCount = SCRIPTED_VISIT.length,
} = {}) {
  const samples = new Int16Array(lineCount * LINE_SAMPLE_COUNT);
  for (let position = 0; position < lineCount; position++) {
    const offset = position * LINE_SAMPLE_COUNT;
    const lineIndex = (firstLineIndex + position) % SCRIPTED_VISIT.length;
    samples.set(tone, offset);
    samples[offset + TONE_SAMPLE_COUNT / 2] = FIRST_MARKER_VALUE + lineIndex;
  }
  return samples;
}

/** Returns `[{line, startMs, endMs}]` for the markers in `samples`. */
export function findScriptedLines(samples) {
  const durationMs = Math.floor(samples.length / SAMPLES_PER_MS);
  const matches = [];
  for (let index = 0; index < samples.length; index++) {
    const lineIndex = samples[index] - FIRST_MARKER_VALUE;
    if (lineIndex >= 0 && lineIndex < SCRIPTED_VISIT.length) {
      const markerMs = Math.floor(index / SAMPLES_PER_MS);
      matches.push({
        line: SCRIPTED_VISIT[lineIndex],
        startMs: Math.max(0, markerMs - TONE_DURATION_MS / 2),
        endMs: Math.min(durationMs, markerMs + TONE_DURATION_MS / 2),
      });
    }
  }
  return matches;
}
