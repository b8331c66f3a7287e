import { LANGUAGES } from '@constants/languages';
import documentWording from '@notes/documentWording.json';
import { buildNoteDocument } from '@notes/noteDocument';
import { buildPdfFileName, formatPdfHtml } from '@notes/pdf';
import { formatPlainText } from '@notes/plainText';
import {
  buildEncounter,
  buildNote,
  buildSection,
  buildUser,
} from '../support/factories';

const MARKUP = `<img src=x> BP <140 & >90 "'; --`;
const STARTED_AT = new Date(2026, 2, 2, 23, 30).getTime();

function buildDocument(overrides = {}) {
  const encounter = buildEncounter({
    startedAt: STARTED_AT,
    ...overrides.encounter,
  });
  return buildNoteDocument({
    note: buildNote(overrides.note),
    encounter,
    sourceEncounters: [encounter],
    user: buildUser(overrides.user),
  });
}

function buildMarkupDocument() {
  return buildDocument({
    note: { sections: [buildSection({ heading: MARKUP, body: MARKUP })] },
    encounter: { patientLabel: MARKUP },
    user: { displayName: MARKUP },
  });
}

describe('buildNoteDocument', () => {
  test('has no notices for a complete, final note', () => {
    expect(buildDocument({ note: { status: 'final' } }).notices).toEqual([]);
  });

  test('writes every notice in the language of the note', () => {
    const { notices } = buildDocument({
      note: { language: 'es-MX' },
      encounter: { failedChunkCount: 1 },
    });

    expect(notices).toEqual([
      expect.stringContaining('Borrador de IA'),
      expect.stringContaining('traducción automática'),
      expect.stringContaining('No se pudo transcribir'),
    ]);
  });

  test('writes the date in the language of the note', () => {
    expect(buildDocument({ note: { language: 'es' } }).fields).toContainEqual({
      label: 'Fecha de la visita',
      value: '2 de marzo de 2026',
    });
  });

  test('uses English wording for a language that is not listed', () => {
    expect(buildDocument({ note: { language: 'sw' } }).title).toBe(
      'Handoff note',
    );
  });

  test('leaves out the credential "other"', () => {
    expect(
      buildDocument({ user: { credential: 'other' } }).fields,
    ).toContainEqual({
      label: 'Clinician',
      value: 'Dana Lee',
    });
  });

  test.each(LANGUAGES)('has all of its wording in $tag', ({ tag }) => {
    expect(Object.keys(documentWording[tag])).toEqual(
      Object.keys(documentWording.en),
    );
  });
});

describe('formatPlainText', () => {
  test('writes the header, the banner and the sections as paragraphs', () => {
    expect(formatPlainText(buildDocument()).split('\n')).toEqual([
      'Handoff note',
      'Patient: JD, room 4',
      'Visit date: March 2, 2026',
      'Clinician: Dana Lee, MD',
      '',
      'AI draft — review before use.',
      '',
      'Situation:',
      'Blood pressure is high.',
    ]);
  });

  test('keeps markup as typed', () => {
    expect(formatPlainText(buildMarkupDocument())).toContain(
      `${MARKUP}:\n${MARKUP}`,
    );
  });
});

describe('formatPdfHtml', () => {
  test('escapes the label, the clinician, headings and lines', () => {
    const html = formatPdfHtml(buildMarkupDocument());

    expect(
      html.match(/&lt;img src=x&gt; BP &lt;140 &amp; &gt;90 &quot;&#39;; --/g),
    ).toHaveLength(4);
    expect(html).not.toContain('<img');
  });

  test.each([
    ['ar', 'rtl'],
    ['es', 'ltr'],
  ])('lays out %s as %s', (language, expectedDirection) => {
    expect(formatPdfHtml(buildDocument({ note: { language } }))).toContain(
      `<html lang="${language}" dir="${expectedDirection}">`,
    );
  });

  test.each([
    ['10 mg daily.', 'ltr'],
    ['metoprolol مرتين في اليوم.', 'rtl'],
  ])(
    'lays out the line "%s" of an Arabic note as %s',
    (body, expectedDirection) => {
      const note = { language: 'ar', sections: [buildSection({ body })] };

      expect(formatPdfHtml(buildDocument({ note }))).toContain(
        `<p dir="${expectedDirection}">${body}</p>`,
      );
    },
  );
});

describe('buildPdfFileName', () => {
  test('has only the title and the local date', () => {
    const encounter = buildEncounter({ startedAt: STARTED_AT });

    expect(buildPdfFileName(buildNote(), encounter)).toBe(
      'Handoff-note-2026-03-02',
    );
  });
});
