// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resources } from '@assets/locale';
import { getBaseLanguage } from '@utils/languageTags';

const FALLBACK_LANGUAGE = 'en';

export const i18n = i18next.use(initReactI18next);

i18n.init({
  resources,
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});

/** Switches the interface to the first of the device's `languageTags` that it is translated into. */
export function setInterfaceLanguage(languageTags) {
  const language =
    languageTags.map(getBaseLanguage).find(tag => tag in resources) ??
    FALLBACK_LANGUAGE;
  if (language !== i18n.language) {
    i18n.changeLanguage(language);
  }
}
