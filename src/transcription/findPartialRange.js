import { findUtterances, MIN_PAUSE_MS } from './findUtterances';
import { findQuietestTimeMs, FRAME_MS } from './frameEnergy';

const PADDING_MS = MIN_PAUSE_MS / 2;
// An utterance with no pause is cut within the last CUT_WINDOW_MS of this duration.
const MAX_DURATION_MS = 6000;
const CUT_WINDOW_MS = 2000;

/**
 * Returns the next `{startMs, endMs}` of `energies` to recognize after
 * `recognizedUntilMs`, or null. The ranges never overlap, so partial results
 * decode each sample at most once.
 */
export function findPartialRange(energies, recognizedUntilMs) {
  const earliestMs =
    Math.ceil(Math.max(0, recognizedUntilMs) / FRAME_MS) * FRAME_MS;
  const utterance = findUtterances(energies).find(
    ({ endMs }) => endMs > earliestMs,
  );
  if (!utterance) {
    return null;
  }

  const startMs = Math.max(earliestMs, utterance.startMs - PADDING_MS);
  const maxEndMs = startMs + MAX_DURATION_MS;
  if (utterance.endMs >= maxEndMs) {
    return {
      startMs,
      endMs: findQuietestTimeMs(energies, maxEndMs - CUT_WINDOW_MS, maxEndMs),
    };
  }
  const isFinished =
    energies.length * FRAME_MS - utterance.endMs >= MIN_PAUSE_MS;
  return isFinished ? { startMs, endMs: utterance.endMs + PADDING_MS } : null;
}
