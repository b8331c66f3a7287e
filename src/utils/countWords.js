const UNSPACED_SCRIPT_LETTERS =
  /(?=\p{L})[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}]/gu;
const WHITE_SPACE = /\p{White_Space}+/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/**
 * Counts words by the server's rule: each letter of a script that is written
 * without spaces is one word. server/testdata/word-count-cases.json tests both.
 */
export function countWords(text) {
  return text
    .replace(UNSPACED_SCRIPT_LETTERS, ' $& ')
    .split(WHITE_SPACE)
    .filter(token => LETTER_OR_DIGIT.test(token)).length;
}
