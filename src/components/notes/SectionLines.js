import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '@components/ui/Text';
import { isNotDiscussed, listSectionLines } from '@notes/sectionLines';
import { createThemedStyles, spacing } from '@theme';
import { getDirectionStyle } from '@utils/textDirection';
import NoteLine from './NoteLine';

export default function SectionLines({
  section,
  details,
  areSourcesShown,
  onOpenTranscript,
}) {
  const { t } = useTranslation('notes');
  const styles = useStyles();
  const lines = listSectionLines(section);

  if (lines.length === 0) {
    return (
      <Text color="textMuted" style={styles.placeholder}>
        {t('section.empty')}
      </Text>
    );
  }
  if (isNotDiscussed(section)) {
    return (
      <Text
        color="textMuted"
        style={[
          styles.placeholder,
          getDirectionStyle(section.body, details.note.language),
        ]}
      >
        {lines[0].text}
      </Text>
    );
  }
  // `areSourcesShown` is in the key, so that changing it resets every line.
  return lines.map((line, index) => (
    <View key={`${index}-${areSourcesShown}`} style={styles.line}>
      <NoteLine
        line={line}
        details={details}
        isInitiallyExpanded={areSourcesShown}
        onOpenTranscript={onOpenTranscript}
      />
    </View>
  ));
}

const useStyles = createThemedStyles(colors => ({
  placeholder: { paddingBottom: spacing.md },
  line: { borderTopWidth: 1, borderTopColor: colors.surfaceMuted },
}));
