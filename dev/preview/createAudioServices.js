import { createSpeechRecognizer } from '@transcription/speechRecognizer';
import { createScriptedMicrophone } from '../speech/createScriptedMicrophone';
import { createScriptedRecognizer } from '../speech/createScriptedRecognizer';
import {
  createComputerMicrophone,
  createFileMicrophone,
} from './browserMicrophones';

/** The speech engine runs in Vite's process: see handleTranscription.js. */
function createRemoteSpeechEngine(fileSystem) {
  async function transcribeFile(filePath) {
    const response = await fetch('/transcribe', {
      method: 'POST',
      body: await fileSystem.readFile(filePath),
    });
    return response.json();
  }
  return { loadModel: async () => ({ transcribeFile, async release() {} }) };
}

/** `audio` is `scripted`, `microphone` or `file`. */
export function createAudioServices({ audio, speed, fileSystem }) {
  if (audio === 'scripted') {
    return {
      microphone: createScriptedMicrophone({ speedFactor: speed }),
      recognizer: createScriptedRecognizer({ fileSystem }),
    };
  }
  return {
    microphone:
      audio === 'file' ? createFileMicrophone() : createComputerMicrophone(),
    recognizer: createSpeechRecognizer({
      engine: createRemoteSpeechEngine(fileSystem),
      fileSystem,
    }),
  };
}
