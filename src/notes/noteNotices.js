import { getBaseLanguage } from '@utils/languageTags';
import { listStatements } from './citations';

const FULLY_CHECKED_LANGUAGES = ['en', 'es'];

export function isMachineTranslation(note, user) {
  return (
    getBaseLanguage(note.language) !== getBaseLanguage(user.outputLanguage) ||
    listStatements(note).some(({ reviewText }) => reviewText)
  );
}

export function hasMissingAudio(encounters) {
  return encounters.some(({ failedChunkCount }) => failedChunkCount > 0);
}

/** Outside English and Spanish, the verifier checks only digits and medication names. */
export function hasLimitedChecks(note, citedSegments) {
  return [note, ...citedSegments].some(
    ({ language }) =>
      !FULLY_CHECKED_LANGUAGES.includes(getBaseLanguage(language)),
  );
}

export function hasTranscriptChanged(note, transcriptVersion) {
  return (
    Boolean(note.transcriptVersion) &&
    note.transcriptVersion !== transcriptVersion
  );
}
