import { getBaseLanguage } from '@utils/languageTags';

/** Returns the entry of `translations` for `languageTag`, or the English entry when it has none. */
export function selectTranslation(translations, languageTag) {
  return translations[getBaseLanguage(languageTag)] ?? translations.en;
}
