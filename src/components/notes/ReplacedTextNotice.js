import { useTranslation } from 'react-i18next';
import Notice from '@components/ui/Notice';
import Text from '@components/ui/Text';
import {
  discardReplacedText,
  restoreReplacedText,
} from '@database/noteRepository';
import { useDatabaseWrite } from '@hooks/useDatabaseWrite';
import { listReplacedLines } from '@notes/sectionLines';

const MAX_PREVIEW_LINE_COUNT = 6;

export default function ReplacedTextNotice({ note }) {
  const { t } = useTranslation('notes');
  const restoreText = useDatabaseWrite(restoreReplacedText);
  const discardText = useDatabaseWrite(discardReplacedText);
  const replacedLines = listReplacedLines(note);

  return (
    <Notice
      tone="warning"
      icon="history"
      title={t('replaced.title')}
      message={t('replaced.message')}
      actions={[
        { label: t('replaced.restore'), onPress: () => restoreText(note.id) },
        { label: t('replaced.discard'), onPress: () => discardText(note.id) },
      ]}
    >
      {replacedLines.length > 0 && (
        <Text variant="small" numberOfLines={MAX_PREVIEW_LINE_COUNT}>
          {t('replaced.preview', { text: replacedLines.join('\n') })}
        </Text>
      )}
    </Notice>
  );
}
