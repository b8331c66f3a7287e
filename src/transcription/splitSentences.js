const SENTENCE_ENDS = /[.?!…؟]+["'”’)]*\s+|[。？！]+/g;
const ABBREVIATION = /\b(Dr|Dra|Mr|Mrs|Ms|Sr|Sra|Srta|St|vs)\.\s+$/;

/** A period before a lower-case letter, as in "E. coli", does not end a sentence. */
function isSentenceEnd(precedingText, nextCharacter) {
  const isInsideSentence =
    /\.\s+$/.test(precedingText) &&
    nextCharacter !== nextCharacter.toUpperCase();
  return !isInsideSentence && !ABBREVIATION.test(precedingText);
}

/** Splits `text` after each sentence. The parts concatenate to exactly `text`. */
export function splitSentences(text) {
  const sentences = [];
  let startIndex = 0;
  for (const match of text.matchAll(SENTENCE_ENDS)) {
    const endIndex = match.index + match[0].length;
    const sentence = text.slice(startIndex, endIndex);
    if (isSentenceEnd(sentence, text.charAt(endIndex))) {
      sentences.push(sentence);
      startIndex = endIndex;
    }
  }
  return [...sentences, text.slice(startIndex)].filter(Boolean);
}
