export const SIGN_IN_CODE_LENGTH = 6;

const WHOLE_CODE_PATTERN = /\d{3}\D?\d{3}/;

/**
 * Returns the code after the input changed from `previousCode` to `inputText`.
 * A whole code in the inserted text, as from a paste or autofill, replaces any typed digits.
 */
export function parseSignInCode(inputText, previousCode) {
  // NFKC turns full-width digits into ASCII.
  const text = inputText.normalize('NFKC');
  const insertedText = text.startsWith(previousCode)
    ? text.slice(previousCode.length)
    : text;
  const codeText = insertedText.match(WHOLE_CODE_PATTERN)?.[0] ?? text;

  return codeText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
