import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '@components/ui/Icon';
import Text from '@components/ui/Text';
import Touchable from '@components/ui/Touchable';
import { useVisitDay } from '@hooks/useVisitDay';
import { createThemedStyles, radii, sizes, spacing } from '@theme';
import { formatClock } from '@utils/formatDuration';
import { getDirectionStyle } from '@utils/textDirection';

function SourceQuote({ source: { segment, encounter }, onPress }) {
  const { t } = useTranslation('notes');
  const styles = useStyles();
  const formatVisitDay = useVisitDay();
  const origin = [
    t(`transcript:speakers.${segment.speaker}`),
    formatVisitDay(encounter),
    segment.source === 'typed'
      ? t('transcript:segment.typed')
      : formatClock(segment.startMs),
  ].join(' · ');

  return (
    <Touchable
      aria-label={t('sources.label', { origin, text: segment.text })}
      accessibilityHint={t('sources.openHint')}
      onPress={onPress}
      style={styles.quote}
    >
      <View style={styles.content}>
        <Text variant="caption" color="primary">
          {origin}
        </Text>
        <Text
          variant="small"
          style={getDirectionStyle(segment.text, segment.language)}
        >
          {segment.text}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="textMuted" />
    </Touchable>
  );
}

/** Quotes a result of `listSources`. A press calls `onOpenTranscript(encounterId, segmentId)`. */
export default function SourceQuotes({ sources, onOpenTranscript }) {
  const { t } = useTranslation('notes');
  const styles = useStyles();

  return sources.map(source =>
    source.isDeleted ? (
      <View key={source.segmentId} style={styles.quote}>
        <Icon name="link-off" size={20} color="textMuted" />
        <Text variant="small" color="textMuted" style={styles.content}>
          {t('sources.deleted')}
        </Text>
      </View>
    ) : (
      <SourceQuote
        key={source.segmentId}
        source={source}
        onPress={() => onOpenTranscript(source.encounter.id, source.segmentId)}
      />
    ),
  );
}

const useStyles = createThemedStyles(colors => ({
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  content: { flex: 1, gap: 2 },
}));
