import {
  isNotDiscussed,
  listReplacedLines,
  listSectionLines,
} from '@notes/sectionLines';
import { buildSection } from '../support/factories';

const statement = {
  text: 'Tome 10 mg al día.',
  segmentIds: ['segment-1'],
  reviewText: 'Take 10 mg a day.',
};

function listLines(body) {
  return listSectionLines(buildSection({ body, statements: [statement] }));
}

describe('listSectionLines', () => {
  test('gives a drafted line its citations and review text', () => {
    expect(listLines(statement.text)).toEqual([statement]);
  });

  test('gives an edited line no citations and no review text', () => {
    expect(listLines('Tome 100 mg al día.')).toEqual([
      { text: 'Tome 100 mg al día.', segmentIds: [] },
    ]);
  });

  test('keeps the citations of a line that moved', () => {
    expect(listLines(`Descanse.\n${statement.text}`)[1]).toEqual(statement);
  });

  test.each([
    ['surrounding spaces', `  ${statement.text} `],
    ['blank lines and CRLF', `\r\n${statement.text}\r\n\r\n`],
    ['decomposed accents', statement.text.normalize('NFD')],
  ])('ignores %s', (_, body) => {
    expect(listLines(body)).toEqual([statement]);
  });

  test('accepts a section with no statements field', () => {
    expect(listSectionLines({ heading: 'Plan', body: 'Rest.' })).toEqual([
      { text: 'Rest.', segmentIds: [] },
    ]);
  });
});

describe('isNotDiscussed', () => {
  test.each([
    ['Not discussed.', true],
    ['No se habló de esto.\n', true],
    ['Not discussed. Ask at the next visit.', false],
    ['', false],
  ])('for %j returns %s', (body, expected) => {
    expect(isNotDiscussed(buildSection({ body }))).toBe(expected);
  });
});

describe('listReplacedLines', () => {
  test('returns only the lines that the newer version lacks', () => {
    const note = {
      sections: [buildSection({ body: 'Stable.\nHome today.' })],
      replacedSections: [buildSection({ body: 'Stable.\nHome tomorrow.' })],
    };

    expect(listReplacedLines(note)).toEqual(['Home tomorrow.']);
  });
});
