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
  it('counts unsupported statements and omitted medications', () => {
    expect(countUnresolvedStatements(buildUnresolvedNote())).toBe(2);
  });

  it('returns 0 for a final note', () => {
    expect(
      countUnresolvedStatements({ ...buildUnresolvedNote(), status: 'final' }),
    ).toBe(0);
  });

  it('accepts a note without the optional fields', () => {
    const note = { status: 'draft', sections: [{ heading: 'Plan', body: '' }] };

    expect(countUnresolvedStatements(note)).toBe(0);
  });
});

describe('addUnsupportedStatement', () => {
  const addToBody = body =>
    addUnsupportedStatement(buildUnresolvedNote(body), 0, unsupported)
      .sections[0];

  it.each([
    ['appends a line', 'Stable.\n', `Stable.\n${unsupported.text}`],
    ['fills an empty body', '', unsupported.text],
    ['does not repeat a line', unsupported.text, unsupported.text],
  ])('%s', (_, body, expectedBody) => {
    expect(addToBody(body).body).toBe(expectedBody);
  });

  it('resolves the statement', () => {
    expect(addToBody('').unsupportedStatements).toEqual([]);
  });

  it('claims no source for the added line', () => {
    expect(listSectionLines(addToBody(''))[0].segmentIds).toEqual([]);
  });
});

describe('dismissUnsupportedStatement', () => {
  it('resolves the statement without marking the section as not discussed', () => {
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
  it('replaces "Not discussed." with a cited line', () => {
    const note = addOmittedMedication(
      buildUnresolvedNote('Not discussed.'),
      0,
      omitted,
    );

    expect(listSectionLines(note.sections[0])).toEqual([omitted]);
  });

  it('resolves the medication', () => {
    expect(
      addOmittedMedication(buildUnresolvedNote(), 0, omitted)
        .omittedMedications,
    ).toEqual([]);
  });
});

describe('dismissOmittedMedication', () => {
  it('changes nothing but the omitted medications', () => {
    const note = buildUnresolvedNote();

    expect(dismissOmittedMedication(note, omitted)).toEqual({
      ...note,
      omittedMedications: [],
    });
  });
});
