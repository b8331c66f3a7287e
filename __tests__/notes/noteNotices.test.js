import {
  hasLimitedChecks,
  hasTranscriptChanged,
  isMachineTranslation,
} from '@notes/noteNotices';
import {
  buildNote,
  buildSection,
  buildSegment,
  buildUser,
} from '../support/factories';

describe('isMachineTranslation', () => {
  const user = buildUser({ outputLanguage: 'es-MX' });

  test.each([
    ['es', false],
    ['en', true],
  ])('for a note in %s by an es-MX user returns %s', (language, expected) => {
    expect(isMachineTranslation(buildNote({ language }), user)).toBe(expected);
  });

  test('stays true after the user adopts the language of the note', () => {
    const statements = [
      { text: 'Descanse.', segmentIds: [], reviewText: 'Rest.' },
    ];
    const note = buildNote({
      language: 'es',
      sections: [buildSection({ statements })],
    });

    expect(isMachineTranslation(note, user)).toBe(true);
  });
});

describe('hasLimitedChecks', () => {
  test.each([
    ['en', 'es-MX', false],
    ['vi', 'en', true],
    ['en', 'vi', true],
  ])(
    'for a note in %s citing %s returns %s',
    (language, spokenLanguage, expected) => {
      const segments = [buildSegment({ language: spokenLanguage })];

      expect(hasLimitedChecks(buildNote({ language }), segments)).toBe(
        expected,
      );
    },
  );
});

describe('hasTranscriptChanged', () => {
  test.each([
    ['2:100', false],
    ['2:99', true],
    [null, false],
  ])(
    'for drafted version %s and current version 2:100 returns %s',
    (transcriptVersion, expected) => {
      expect(
        hasTranscriptChanged(buildNote({ transcriptVersion }), '2:100'),
      ).toBe(expected);
    },
  );
});
