import { format } from 'date-fns/format';
import { getLanguageDirection, getTextDirection } from '@utils/textDirection';
import { getNoteTitle } from './noteTypes';

// Borders carry the structure, because print engines drop backgrounds by
// default. WebKit ignores `break-after`, so `.opening` keeps a heading on the
// same page as its first line.
const STYLE_SHEET = `
@page { margin: 54pt; @bottom-center { direction: ltr; font: 10pt sans-serif;
  content: counter(page) ' / ' counter(pages); } }
body { margin: 0; color: #1a2b32; overflow-wrap: anywhere;
  font: 14pt/1.45 -apple-system, Roboto, 'Noto Sans', sans-serif; }
h1 { margin: 0; padding-bottom: 8pt; border-bottom: 2.5pt solid #005f73;
  color: #005f73; font-size: 26pt; line-height: 1.2; }
dl { display: flex; justify-content: space-between; gap: 24pt; margin: 12pt 0 14pt; }
dl div { min-width: 20%; }
dt { color: #4a5d65; font-size: 11pt; }
dd { margin: 0; font-weight: 600; }
.notice { margin: 6pt 0 0; padding: 6pt 10pt; border: 1pt solid #8a5a00;
  border-radius: 5pt; font-size: 12pt; font-weight: 600; }
h2 { margin: 20pt 0 8pt; padding-bottom: 3pt; border-bottom: 0.75pt solid #b8c7cc;
  color: #005f73; font-size: 17pt; }
p { margin: 0 0 6pt; }
p, .opening { break-inside: avoid; }
`;

const HTML_ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, character => HTML_ENTITIES[character]);
}

function formatField({ label, value }) {
  return `<div><dt>${escapeHtml(label)}</dt><dd><bdi>${escapeHtml(value)}</bdi></dd></div>`;
}

function formatNotice(notice) {
  return `<p class="notice">${escapeHtml(notice)}</p>`;
}

function formatSection({ heading, lines }, language) {
  const [firstParagraph = '', ...otherParagraphs] = lines.map(
    line =>
      `<p dir="${getTextDirection(line, language)}">${escapeHtml(line)}</p>`,
  );
  return `<section>
<div class="opening"><h2>${escapeHtml(heading)}</h2>${firstParagraph}</div>
${otherParagraphs.join('\n')}
</section>`;
}

/** Formats a result of `buildNoteDocument` as a self-contained page for the PDF renderer. */
export function formatPdfHtml({ title, language, fields, notices, sections }) {
  return `<!DOCTYPE html>
<html lang="${escapeHtml(language)}" dir="${getLanguageDirection(language)}">
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<h1>${escapeHtml(title)}</h1>
<dl>${fields.map(formatField).join('')}</dl>
${notices.map(formatNotice).join('\n')}
${sections.map(section => formatSection(section, language)).join('\n')}
</body>
</html>`;
}

/** The name has no patient label, because other apps show and log file names. */
export function buildPdfFileName(note, encounter) {
  const title = getNoteTitle(note.type, 'en').replace(/\W+/g, '-');
  return `${title}-${format(encounter.startedAt, 'yyyy-MM-dd')}`;
}
