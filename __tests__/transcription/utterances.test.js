import { findPartialRange } from '@transcription/findPartialRange';
import { findUtterances } from '@transcription/findUtterances';
import { FRAME_MS } from '@transcription/frameEnergy';

/** Each run is `[durationMs, energy]`. */
const buildEnergies = (...runs) =>
  runs.flatMap(([durationMs, energy]) =>
    Array(durationMs / FRAME_MS).fill(energy),
  );

const NOISE = 100;
const SPEECH = 1e6;

describe('findUtterances', () => {
  test.each([
    ['a quiet voice in a silent room', 0, 10],
    ['a voice over loud, steady noise', 1e6, 4e6],
  ])('finds %s', (_, noise, speech) => {
    const energies = buildEnergies(
      [1000, noise],
      [2000, speech],
      [1000, noise],
    );

    expect(findUtterances(energies)).toEqual([{ startMs: 1000, endMs: 3000 }]);
  });

  test('finds a short, quiet answer after a loud question', () => {
    const energies = buildEnergies(
      [2000, SPEECH],
      [1000, NOISE],
      [150, 4 * NOISE],
      [1000, NOISE],
    );

    expect(findUtterances(energies)[1]).toEqual({ startMs: 3000, endMs: 3150 });
  });

  test('does not split at a pause below 500 ms', () => {
    const energies = buildEnergies(
      [1000, SPEECH],
      [450, NOISE],
      [1000, SPEECH],
    );

    expect(findUtterances(energies)).toEqual([{ startMs: 0, endMs: 2450 }]);
  });

  test('finds nothing in an empty chunk', () => {
    expect(findUtterances([])).toEqual([]);
  });
});

describe('findPartialRange', () => {
  test('waits for the pause after an utterance', () => {
    const energies = buildEnergies([1000, NOISE], [2000, SPEECH], [450, NOISE]);

    expect(findPartialRange(energies, 0)).toBeNull();
  });

  test('includes the silence around a finished utterance', () => {
    const energies = buildEnergies([1000, NOISE], [2000, SPEECH], [500, NOISE]);

    expect(findPartialRange(energies, 0)).toEqual({
      startMs: 750,
      endMs: 3250,
    });
  });

  describe('in a long utterance with no pause', () => {
    const energies = buildEnergies(
      [2000, NOISE],
      [5000, SPEECH],
      [200, SPEECH / 10],
      [2000, SPEECH],
    );

    test('cuts at the quietest point', () => {
      expect(findPartialRange(energies, 0)).toEqual({
        startMs: 1750,
        endMs: 7100,
      });
    });

    test('continues from that cut', () => {
      const finishedEnergies = [...energies, ...buildEnergies([500, NOISE])];

      expect(findPartialRange(finishedEnergies, 7100)).toEqual({
        startMs: 7100,
        endMs: 9450,
      });
    });
  });
});
