/** The languages that the app offers. Hermes has no `Intl.DisplayNames`, so the names are data. */
export const LANGUAGES = [
  { tag: 'en', nativeName: 'English', names: { en: 'English', es: 'Inglés' } },
  { tag: 'es', nativeName: 'Español', names: { en: 'Spanish', es: 'Español' } },
  {
    tag: 'ar',
    nativeName: 'العربية',
    names: { en: 'Arabic', es: 'Árabe' },
    isRightToLeft: true,
  },
  { tag: 'zh', nativeName: '中文', names: { en: 'Chinese', es: 'Chino' } },
  { tag: 'fr', nativeName: 'Français', names: { en: 'French', es: 'Francés' } },
  { tag: 'de', nativeName: 'Deutsch', names: { en: 'German', es: 'Alemán' } },
  {
    tag: 'ht',
    nativeName: 'Kreyòl ayisyen',
    names: { en: 'Haitian Creole', es: 'Criollo haitiano' },
  },
  { tag: 'ko', nativeName: '한국어', names: { en: 'Korean', es: 'Coreano' } },
  {
    tag: 'pt',
    nativeName: 'Português',
    names: { en: 'Portuguese', es: 'Portugués' },
  },
  { tag: 'ru', nativeName: 'Русский', names: { en: 'Russian', es: 'Ruso' } },
  { tag: 'tl', nativeName: 'Tagalog', names: { en: 'Tagalog', es: 'Tagalo' } },
  {
    tag: 'vi',
    nativeName: 'Tiếng Việt',
    names: { en: 'Vietnamese', es: 'Vietnamita' },
  },
];
