import { getBaseLanguage } from '@utils/languageTags';
import { decodeWav } from '@utils/wav';

import { findScriptedLines } from './scriptedAudio';

const SCRIPT_LANGUAGES = ['en', 'es'];

/**
 * The canned Recognizer. It returns the scripted lines that the file's audio
 * identifies, in the requested language.
 */
export function createScriptedRecognizer({ fileSystem }) {
  return {
    async isLanguageAvailable(language) {
      return SCRIPT_LANGUAGES.includes(getBaseLanguage(language));
    },

    async recognizeChunk({ filePath, language }) {
      const samples = decodeWav(await fileSystem.readFile(filePath));
      return findScriptedLines(samples).map(({ line, startMs, endMs }) => ({
        startMs,
        endMs,
        text: line[getBaseLanguage(language)],
      }));
    },
  };
}
