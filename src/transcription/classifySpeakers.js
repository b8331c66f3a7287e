import { getBaseLanguage } from '@utils/languageTags';
import { foldForSearch } from '@utils/text';

import { SPEAKER_CUES } from './speakerCues';

// Every weight is a log-odds. A positive score favors the clinician.
const QUESTION_WEIGHT = 2;
const SAME_SPEAKER_AFTER_QUESTION_WEIGHT = -1;
const SAME_SPEAKER_AFTER_STATEMENT_WEIGHT = 0.5;
const CLINICIAN_FIRST_WEIGHT = 0.5;

const SPEAKERS = ['clinician', 'patient'];

const isQuestion = text => /[?？؟]["'”’)\s]*$/.test(text);

function scoreWording(text, cues) {
  const foldedText = foldForSearch(text);
  return cues.reduce(
    (score, { pattern, weight }) =>
      score + weight * (foldedText.match(pattern)?.length ?? 0),
    isQuestion(text) ? QUESTION_WEIGHT : 0,
  );
}

function scoreTurn(previousSegment, speaker) {
  if (!previousSegment) {
    return speaker === 'clinician' ? CLINICIAN_FIRST_WEIGHT : 0;
  }
  if (previousSegment.speaker !== speaker) {
    return 0;
  }
  return isQuestion(previousSegment.text)
    ? SAME_SPEAKER_AFTER_QUESTION_WEIGHT
    : SAME_SPEAKER_AFTER_STATEMENT_WEIGHT;
}

function selectBestPath(paths) {
  return paths.reduce((best, path) => (path.score > best.score ? path : best));
}

/**
 * Returns the speaker of each of the consecutive `texts`, from their wording and
 * turn-taking. The Viterbi algorithm finds the best sequence, so a sentence
 * with no cue takes its speaker from the sentences on both sides.
 */
export function classifySpeakers({ texts, language, previousSegment = null }) {
  const cues = SPEAKER_CUES[getBaseLanguage(language)] ?? [];
  let paths = [{ score: 0, speakers: [], lastSegment: previousSegment }];

  for (const text of texts) {
    const wordingScores = { clinician: scoreWording(text, cues), patient: 0 };
    const extendPath = (path, speaker) => ({
      score:
        path.score +
        wordingScores[speaker] +
        scoreTurn(path.lastSegment, speaker),
      speakers: [...path.speakers, speaker],
      lastSegment: { speaker, text },
    });
    paths = SPEAKERS.map(speaker =>
      selectBestPath(paths.map(path => extendPath(path, speaker))),
    );
  }
  return selectBestPath(paths).speakers;
}
