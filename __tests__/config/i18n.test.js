import { i18n, setInterfaceLanguage } from '@config/i18n';

test.each([
  [['es-MX', 'en-US'], 'es'],
  [['en-US', 'es-MX'], 'en'],
  [['vi-VN', 'ES'], 'es'],
  [['vi-VN'], 'en'],
  [[], 'en'],
])('device languages %j select %s', (languageTags, expectedLanguage) => {
  setInterfaceLanguage(languageTags);

  expect(i18n.language).toBe(expectedLanguage);
});

test.each(['BP <140 & >90', '{{count}}', '$t(common:back)', "$& '; --"])(
  'interpolates %s as typed',
  patientLabel => {
    setInterfaceLanguage(['en']);

    expect(i18n.t('encounters:delete.message', { patientLabel })).toContain(
      `“${patientLabel}”`,
    );
  },
);
