import { createPlaybackMicrophone } from './createPlaybackMicrophone';
import { synthesizeScriptedAudio } from './scriptedAudio';

/** A microphone that plays the scripted visit for `createScriptedRecognizer`. */
export function createScriptedMicrophone({ speedFactor } = {}) {
  return createPlaybackMicrophone({
    samples: synthesizeScriptedAudio(),
    speedFactor,
  });
}
