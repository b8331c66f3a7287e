import { createPlaybackMicrophone } from './createPlaybackMicrophone';
import { parseWavFile } from './parseWavFile';

/** A microphone that plays the `bytes` of a 16 kHz mono WAV file. */
export function createWavMicrophone({ bytes, speedFactor }) {
  return createPlaybackMicrophone({
    samples: parseWavFile(bytes),
    speedFactor,
  });
}
