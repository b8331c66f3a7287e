import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '@components/ui/Button';
import IconButton from '@components/ui/IconButton';
import SegmentedControl from '@components/ui/SegmentedControl';
import Sheet from '@components/ui/Sheet';
import { useSegmentEditor } from '@hooks/useSegmentEditor';
import { spacing } from '@theme';
import LongTextField from './LongTextField';
import { SPEAKERS } from './speakers';

export default function SegmentSheet({ segment, onClose }) {
  const { t } = useTranslation('transcript');
  const { encounterId } = segment;
  const editor = useSegmentEditor({ encounterId, segment, onClose });

  const footer = (
    <View style={styles.footer}>
      <IconButton
        icon="trash-can-outline"
        color="danger"
        label={t('editor.delete')}
        onPress={() => editor.confirmDelete()}
      />
      <Button
        label={t('autosave.done')}
        onPress={editor.finishEditing}
        style={styles.done}
      />
    </View>
  );

  return (
    <Sheet
      title={t('editor.editTitle')}
      onClose={editor.finishEditing}
      footer={footer}
    >
      <SegmentedControl
        label={t('editor.speaker')}
        options={SPEAKERS.map(value => ({
          value,
          label: t(`speakers.${value}`),
        }))}
        value={editor.speaker}
        onChange={editor.changeSpeaker}
      />
      <LongTextField
        label={
          segment.source === 'typed'
            ? t('editor.detailsLabel')
            : t('editor.textLabel')
        }
        initialText={segment.text}
        blankError={t('editor.blank')}
        autosave={editor}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  done: { flex: 1 },
});
