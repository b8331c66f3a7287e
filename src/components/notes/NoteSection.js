import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LongTextField from '@components/transcript/LongTextField';
import Button from '@components/ui/Button';
import Card from '@components/ui/Card';
import IconButton from '@components/ui/IconButton';
import Notice from '@components/ui/Notice';
import Text from '@components/ui/Text';
import { sizes, spacing, useLayout } from '@theme';
import { getDirectionStyle } from '@utils/textDirection';
import SectionLines from './SectionLines';
import UnsupportedStatements from './UnsupportedStatements';

// Above this scale, a one-word heading is wider than a 320-point window.
const MAX_HEADING_FONT_SCALE = 1.6;

export default function NoteSection({
  sectionIndex,
  details,
  editor,
  areSourcesShown,
  onOpenTranscript,
}) {
  const { t } = useTranslation('notes');
  const { isNarrow } = useLayout();
  const { sections, status, language } = details.note;
  const section = sections[sectionIndex];
  const isDraft = status === 'draft';
  const isEditing = editor.sectionIndex === sectionIndex;

  return (
    <Card style={styles.card}>
      <View style={[styles.header, isNarrow && styles.wrapped]}>
        <Text
          role="heading"
          variant="subheading"
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          style={[styles.heading, getDirectionStyle(section.heading, language)]}
        >
          {section.heading}
        </Text>
        {isEditing && (
          <Button
            variant="plain"
            size="compact"
            label={t('transcript:autosave.done')}
            onPress={editor.finishEditing}
            style={styles.headerButton}
          />
        )}
        {isDraft && !isEditing && (
          <IconButton
            icon="pencil-outline"
            label={t('section.edit', { heading: section.heading })}
            onPress={() => editor.openSection(sectionIndex)}
            style={styles.headerButton}
          />
        )}
      </View>
      {isEditing ? (
        <View style={styles.block}>
          <LongTextField
            autoFocus
            aria-label={section.heading}
            initialText={editor.initialText}
            autosave={editor}
          />
          {!isDraft && (
            <Notice tone="warning" message={t('section.finalizedElsewhere')} />
          )}
        </View>
      ) : (
        <SectionLines
          section={section}
          details={details}
          areSourcesShown={areSourcesShown}
          onOpenTranscript={onOpenTranscript}
        />
      )}
      {isDraft && section.unsupportedStatements?.length > 0 && (
        <View style={styles.block}>
          <UnsupportedStatements
            sectionIndex={sectionIndex}
            details={details}
            editor={editor}
            onOpenTranscript={onOpenTranscript}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
  },
  wrapped: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  heading: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  headerButton: { marginRight: -spacing.md },
  block: { gap: spacing.sm, paddingBottom: spacing.md },
});
