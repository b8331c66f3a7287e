import { findLanguage } from './languageTags';

const RIGHT_TO_LEFT_LETTER = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

const DIRECTION_STYLES = {
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
};

export function getLanguageDirection(languageTag) {
  return findLanguage(languageTag)?.isRightToLeft ? 'rtl' : 'ltr';
}

/** A clinician can type English into an Arabic note, where "10 mg daily" would be drawn as "mg daily 10". */
export function getTextDirection(text, languageTag) {
  return RIGHT_TO_LEFT_LETTER.test(text)
    ? getLanguageDirection(languageTag)
    : 'ltr';
}

export function getDirectionStyle(text, languageTag) {
  return DIRECTION_STYLES[getTextDirection(text, languageTag)];
}
