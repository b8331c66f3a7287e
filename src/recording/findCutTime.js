import { findUtterances } from '@transcription/findUtterances';
import { findQuietestTimeMs } from '@transcription/frameEnergy';

// sherpa-onnx discards Whisper input after 29.5 s.
export const MAX_CHUNK_MS = 29500;
const CUT_WINDOW_START_MS = 27000;
const MIN_CHUNK_MS = 15000;
// Longer than the quiet consonants inside a word, such as the "ft" of "fifteen".
const MIN_CUT_PAUSE_MS = 300;

/**
 * Returns where to cut a chunk of MAX_CHUNK_MS so that no word is split: its
 * quietest point after 27 s or, when speech has no pause there, the previous pause.
 */
export function findCutTimeMs(energies) {
  const lastUtterance = findUtterances(energies, MIN_CUT_PAUSE_MS).at(-1);
  if (lastUtterance?.endMs > MAX_CHUNK_MS - MIN_CUT_PAUSE_MS) {
    const lastPauseMs = lastUtterance.startMs - MIN_CUT_PAUSE_MS / 2;
    if (lastPauseMs >= MIN_CHUNK_MS && lastPauseMs <= CUT_WINDOW_START_MS) {
      return lastPauseMs;
    }
  }
  return findQuietestTimeMs(energies, CUT_WINDOW_START_MS, MAX_CHUNK_MS);
}
