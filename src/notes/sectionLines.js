import { NOT_DISCUSSED_TEXTS } from '@api/generated/noteTypes';
import { normalizeText } from '@utils/text';

/** Returns the trimmed, non-empty lines of `body`. */
export function splitLines(body) {
  return body
    .split(/[\r\n]+/)
    .map(normalizeText)
    .filter(Boolean);
}

export function isNotDiscussed(section) {
  return Object.values(NOT_DISCUSSED_TEXTS).includes(section.body.trim());
}

/**
 * Returns each line of `section.body` as `{text, segmentIds, reviewText}`. A
 * line has citations and review text only while it equals a statement's text.
 */
export function listSectionLines(section) {
  const statementsByText = new Map(
    section.statements?.map(statement => [
      normalizeText(statement.text),
      statement,
    ]),
  );
  return splitLines(section.body).map(text => ({
    segmentIds: [],
    ...statementsByText.get(text),
    text,
  }));
}

/** Returns a copy of `note` with `changes` applied to the section at `sectionIndex`. */
export function updateSection(note, sectionIndex, changes) {
  return {
    ...note,
    sections: note.sections.map((section, index) =>
      index === sectionIndex ? { ...section, ...changes } : section,
    ),
  };
}

/** Returns the lines of `note.replacedSections` that `note.sections` no longer has. */
export function listReplacedLines({ sections, replacedSections }) {
  const currentLines = new Set(
    sections.flatMap(({ body }) => splitLines(body)),
  );
  return replacedSections
    .flatMap(({ body }) => splitLines(body))
    .filter(line => !currentLines.has(line));
}
