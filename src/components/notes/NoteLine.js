import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '@components/ui/Text';
import Touchable from '@components/ui/Touchable';
import { listSources } from '@notes/citations';
import { sizes, spacing, useLayout } from '@theme';
import SourcePill from './SourcePill';
import SourceQuotes from './SourceQuotes';
import StatementText from './StatementText';

/** One line of a section. A press shows or hides the segments that it cites. */
export default function NoteLine({
  line,
  details,
  isInitiallyExpanded,
  onOpenTranscript,
}) {
  const { t } = useTranslation('notes');
  const { isNarrow, isTablet } = useLayout();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const sources = listSources(line, details);
  const firstSource = sources.find(({ isDeleted }) => !isDeleted);
  const text = <StatementText statement={line} details={details} />;

  const handlePress = () => {
    setIsExpanded(!isExpanded);
    // A tablet's transcript is beside the note, so opening it hides nothing.
    if (isTablet && !isExpanded) {
      onOpenTranscript(firstSource.encounter.id, firstSource.segmentId);
    }
  };

  if (!firstSource) {
    const isSourceDeleted = sources.length > 0;
    return (
      <View style={styles.uncited}>
        {text}
        <Text
          variant="caption"
          color={isSourceDeleted ? 'warning' : 'textMuted'}
        >
          {isSourceDeleted ? t('sources.deleted') : t('sources.ownText')}
        </Text>
      </View>
    );
  }
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        accessibilityHint={t('sources.lineHint')}
        onPress={handlePress}
        style={[styles.line, !isNarrow && styles.row]}
      >
        <View style={isNarrow ? styles.stackedText : styles.rowText}>
          {text}
        </View>
        <SourcePill
          source={firstSource}
          spansEncounters={details.sourceEncounters.length > 1}
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.quotes}>
          <SourceQuotes sources={sources} onOpenTranscript={onOpenTranscript} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    alignItems: 'flex-start',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: 'row' },
  rowText: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
  uncited: { gap: 2, paddingVertical: spacing.md },
  quotes: { gap: spacing.xs, paddingBottom: spacing.md },
});
