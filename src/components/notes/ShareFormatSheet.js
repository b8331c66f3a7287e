import { useTranslation } from 'react-i18next';
import ListGroup from '@components/ui/ListGroup';
import ListRow from '@components/ui/ListRow';
import Sheet from '@components/ui/Sheet';
import { useNoteExport } from '@hooks/useNoteExport';

export default function ShareFormatSheet({ editor, onClose }) {
  const { t } = useTranslation('notes');
  const { sharePdf, shareText } = useNoteExport();

  const handleSelect = shareNote => {
    onClose();
    editor.runAfterSave(shareNote);
  };

  return (
    <Sheet title={t('share.title')} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="file-document-outline"
          label={t('share.pdf')}
          description={t('share.pdfDescription')}
          onPress={() => handleSelect(sharePdf)}
        />
        <ListRow
          icon="text"
          label={t('share.text')}
          description={t('share.textDescription')}
          onPress={() => handleSelect(shareText)}
        />
      </ListGroup>
    </Sheet>
  );
}
