import { splitSentences } from './splitSentences';
import { getSourceTimeMs } from './timeRanges';

// Models report when a token starts, but not when it ends.
const TOKEN_DURATION_MS = 200;
const MIN_SEGMENT_PAUSE_MS = 1000;

// Some bindings leave SentencePiece's word boundary symbol in their tokens.
const getTokenText = token => token.replaceAll('▁', ' ');
const removeSpaces = text => text.replace(/\s/g, '');

/** False also when the tokens do not spell the text, as with byte-level tokens. */
export function hasTokenTimestamps({ text, tokens, timestamps }) {
  return (
    timestamps.length === tokens.length &&
    removeSpaces(tokens.map(getTokenText).join('')) === removeSpaces(text)
  );
}

function findSentenceEndOffsets(text) {
  let offset = 0;
  return splitSentences(text).map(sentence => {
    const endOffset = offset + sentence.trimEnd().length;
    offset += sentence.length;
    return endOffset;
  });
}

/** Splits the engine's result for the audio of `decodedRanges` at sentence ends and pauses. */
export function segmentWithTimestamps({ tokens, timestamps }, decodedRanges) {
  const tokenTexts = tokens.map(getTokenText);
  const sentenceEndOffsets = findSentenceEndOffsets(tokenTexts.join(''));
  const segments = [];
  let textOffset = 0;

  tokenTexts.forEach((text, index) => {
    const startMs = getSourceTimeMs(decodedRanges, timestamps[index] * 1000);
    const endMs = Math.min(
      startMs + TOKEN_DURATION_MS,
      decodedRanges.at(-1).endMs,
    );
    const segment = segments.at(-1);
    const isSegmentStart =
      !segment ||
      sentenceEndOffsets.includes(textOffset) ||
      (text.startsWith(' ') && startMs - segment.endMs >= MIN_SEGMENT_PAUSE_MS);
    if (isSegmentStart) {
      segments.push({ startMs, endMs, text });
    } else {
      segment.text += text;
      segment.endMs = endMs;
    }
    textOffset += text.length;
  });
  return segments;
}
