import { findLanguage } from './languageTags';

const DIRECTION_STYLES = {
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
};

export function getTextDirection(languageTag) {
  return findLanguage(languageTag)?.isRightToLeft ? 'rtl' : 'ltr';
}

/** Returns the style of text in `languageTag`, whose direction can differ from the interface's. */
export function getDirectionStyle(languageTag) {
  return DIRECTION_STYLES[getTextDirection(languageTag)];
}
