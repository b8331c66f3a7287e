import { useTranslation } from 'react-i18next';
import { buildNoteDocument } from '@notes/noteDocument';
import { buildPdfFileName, formatPdfHtml } from '@notes/pdf';
import { formatPlainText } from '@notes/plainText';
import { useRuntime } from './useRuntime';
import { useSnackbar } from './useSnackbar';

/** Each returned function takes a result of `loadNoteDetails`. */
export function useNoteExport() {
  const { t } = useTranslation('notes');
  const { clipboard, pdfRenderer, shareSheet } = useRuntime().services;
  const showSnackbar = useSnackbar();

  function copyText(details) {
    clipboard.setText(formatPlainText(buildNoteDocument(details)));
    showSnackbar(t('copied'));
  }

  function shareText(details) {
    const noteDocument = buildNoteDocument(details);
    return shareSheet.shareText({
      title: noteDocument.title,
      text: formatPlainText(noteDocument),
    });
  }

  async function sharePdf(details) {
    const noteDocument = buildNoteDocument(details);
    const filePath = await pdfRenderer.renderPdf({
      html: formatPdfHtml(noteDocument),
      fileName: buildPdfFileName(details.note, details.encounter),
    });
    await shareSheet.shareFile({
      title: noteDocument.title,
      filePath,
      mimeType: 'application/pdf',
    });
  }

  return { copyText, shareText, sharePdf };
}
