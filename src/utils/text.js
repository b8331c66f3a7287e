// With the `u` flag, this range matches only surrogates that have no partner.
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

/** Counts Unicode code points, as the server does. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Removes NUL and lone surrogates, which PostgreSQL cannot store. */
export function removeInvalidCharacters(text) {
  return text.replaceAll('\0', '').replace(LONE_SURROGATES, '');
}

export function normalizeText(text) {
  return removeInvalidCharacters(text).normalize('NFC').trim();
}

/** Returns the form of `text` in which case and accents do not matter. */
export function foldForSearch(text) {
  return removeInvalidCharacters(text)
    .normalize('NFKD')
    .replace(/\p{Mn}/gu, '')
    .toLowerCase()
    .replaceAll('đ', 'd')
    .replace(/[‘’]/g, "'");
}

/** Splits `text` into parts of at most `maxLength` code points, at a space where there is one. */
export function splitText(text, maxLength) {
  const characters = Array.from(text);
  if (characters.length <= maxLength) {
    return [text];
  }
  const spaceIndex = characters.lastIndexOf(' ', maxLength);
  const splitIndex = spaceIndex > 0 ? spaceIndex : maxLength;
  return [
    characters.slice(0, splitIndex).join('').trim(),
    ...splitText(characters.slice(splitIndex).join('').trim(), maxLength),
  ];
}
