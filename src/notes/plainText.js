/** Formats a result of `buildNoteDocument` without markup, for pasting into a medical record. */
export function formatPlainText({ title, fields, notices, sections }) {
  const paragraphs = [
    [title, ...fields.map(({ label, value }) => `${label}: ${value}`)],
    notices,
    ...sections.map(({ heading, lines }) => [`${heading}:`, ...lines]),
  ];
  return paragraphs
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
