import { listSectionLines } from '@notes/sectionLines';
import {
  addOmittedMedication,
  addUnsupportedStatement,
  countUnresolvedStatements,
  dismissOmittedMedication,
  dismissUnsupportedStatement,
} from '@notes/unresolvedStatements';
import { buildNote, buildSection } from '../support/factories';

const unsupported = {
  text: 'Lisinopril 50 mg daily.',
  segmentIds: ['segment-1'],
  reason: 'dose',
};
const omitted = { text: 'metformin', segmentIds: ['segment-2'] };

function buildUnresolvedNote(body = 'Stable.') {
  return buildNote({
    sections: [buildSection({ body, unsupportedStatements: [unsupported] })],
    omittedMedications: [omitted],
  });
}

describe('countUnresolvedStatements', () => {
  test('counts unsupported statements and omitted medications', () => {
    expect(countUnresolvedStatements(buildUnresolvedNote())).toBe(2);
  });

  test('returns 0 for a final note', () => {
    expect(
      countUnresolvedStatements({ ...buildUnresolvedNote(), status: 'final' }),
    ).toBe(0);
  });

  test('accepts a note without the optional fields', () => {
    const note = { status: 'draft', sections: [{ heading: 'Plan', body: '' }] };

    expect(countUnresolvedStatements(note)).toBe(0);
  });
});

describe('addUnsupportedStatement', () => {
  const addToBody = body =>
    addUnsupportedStatement(buildUnresolvedNote(body), 0, unsupported)
      .sections[0];

  test.each([
    ['appends a line', 'Stable.\n', `Stable.\n${unsupported.text}`],
    ['fills an empty body', '', unsupported.text],
    ['does not repeat a line', unsupported.text, unsupported.text],
  ])('%s', (_, body, expectedBody) => {
    expect(addToBody(body).body).toBe(expectedBody);
  });

  test('resolves the statement', () => {
    expect(addToBody('').unsupportedStatements).toEqual([]);
  });

  test('claims no source for the added line', () => {
    expect(listSectionLines(addToBody(''))[0].segmentIds).toEqual([]);
  });
});

describe('dismissUnsupportedStatement', () => {
  test('resolves the statement without marking the section as not discussed', () => {
    const note = dismissUnsupportedStatement(
      buildUnresolvedNote(''),
      0,
      unsupported,
    );

    expect(note.sections[0]).toMatchObject({
      body: '',
      unsupportedStatements: [],
    });
  });
});

describe('addOmittedMedication', () => {
  test('replaces "Not discussed." with a cited line', () => {
    const note = addOmittedMedication(
      buildUnresolvedNote('Not discussed.'),
      0,
      omitted,
    );

    expect(listSectionLines(note.sections[0])).toEqual([omitted]);
  });

  test('resolves the medication', () => {
    expect(
      addOmittedMedication(buildUnresolvedNote(), 0, omitted)
        .omittedMedications,
    ).toEqual([]);
  });
});

describe('dismissOmittedMedication', () => {
  test('changes nothing but the omitted medications', () => {
    const note = buildUnresolvedNote();

    expect(dismissOmittedMedication(note, omitted)).toEqual({
      ...note,
      omittedMedications: [],
    });
  });
});
