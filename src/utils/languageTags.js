import { LANGUAGES } from '@constants/languages';

/** Returns the lower-case primary subtag: `es` for `es-MX`, `es_MX` and `ES`. */
export function getBaseLanguage(languageTag) {
  return languageTag.split(/[-_]/)[0].toLowerCase();
}

export function findLanguage(languageTag) {
  return LANGUAGES.find(({ tag }) => tag === getBaseLanguage(languageTag));
}

/** Returns the name of `languageTag` in `interfaceLanguage`, or the tag itself when it is not listed. */
export function getLanguageName(languageTag, interfaceLanguage) {
  return findLanguage(languageTag)?.names[interfaceLanguage] ?? languageTag;
}
