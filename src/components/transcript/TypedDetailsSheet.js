import { useTranslation } from 'react-i18next';
import Button from '@components/ui/Button';
import Sheet from '@components/ui/Sheet';
import { useSegmentEditor } from '@hooks/useSegmentEditor';
import LongTextField from './LongTextField';

export default function TypedDetailsSheet({ encounterId, onClose }) {
  const { t } = useTranslation('transcript');
  const editor = useSegmentEditor({ encounterId, onClose });

  return (
    <Sheet
      title={t('addDetails')}
      onClose={editor.finishEditing}
      footer={
        <Button label={t('autosave.done')} onPress={editor.finishEditing} />
      }
    >
      <LongTextField
        autoFocus
        label={t('editor.detailsLabel')}
        placeholder={t('editor.detailsPlaceholder')}
        initialText=""
        autosave={editor}
      />
    </Sheet>
  );
}
