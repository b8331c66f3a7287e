import { normalizeText } from '@utils/text';
import { isNotDiscussed, splitLines, updateSection } from './sectionLines';

/** Returns the unsupported statements and omitted medications that await Add or Dismiss. */
export function listUnresolvedStatements(note) {
  return [
    ...note.sections.flatMap(section => section.unsupportedStatements ?? []),
    ...(note.omittedMedications ?? []),
  ];
}

/** A final note has none: Finalize asked the clinician about them. */
export function countUnresolvedStatements(note) {
  return note.status === 'final' ? 0 : listUnresolvedStatements(note).length;
}

// Statements are matched by text, because a pull or a double tap shifts indexes.
function removeStatement(statements, { text }) {
  return (statements ?? []).filter(statement => statement.text !== text);
}

function appendLine(section, text) {
  if (splitLines(section.body).includes(normalizeText(text))) {
    return section.body;
  }
  const body = isNotDiscussed(section) ? '' : section.body.trimEnd();
  return body ? `${body}\n${text}` : text;
}

export function dismissUnsupportedStatement(note, sectionIndex, statement) {
  const { unsupportedStatements } = note.sections[sectionIndex];
  return updateSection(note, sectionIndex, {
    unsupportedStatements: removeStatement(unsupportedStatements, statement),
  });
}

/** The added line has no citations, because they failed to support it. */
export function addUnsupportedStatement(note, sectionIndex, statement) {
  return updateSection(
    dismissUnsupportedStatement(note, sectionIndex, statement),
    sectionIndex,
    { body: appendLine(note.sections[sectionIndex], statement.text) },
  );
}

export function dismissOmittedMedication(note, statement) {
  return {
    ...note,
    omittedMedications: removeStatement(note.omittedMedications, statement),
  };
}

/** The added line keeps its citations, because its text is from the transcript. */
export function addOmittedMedication(note, sectionIndex, statement) {
  const section = note.sections[sectionIndex];
  return updateSection(
    dismissOmittedMedication(note, statement),
    sectionIndex,
    {
      body: appendLine(section, statement.text),
      statements: [
        ...removeStatement(section.statements, statement),
        statement,
      ],
    },
  );
}
