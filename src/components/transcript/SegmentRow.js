import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '@components/ui/Text';
import Touchable from '@components/ui/Touchable';
import { createThemedStyles, radii, sizes, spacing } from '@theme';
import { formatClock } from '@utils/formatDuration';
import { getBaseLanguage, getLanguageName } from '@utils/languageTags';
import { getDirectionStyle } from '@utils/textDirection';
import SegmentTag from './SegmentTag';
import { SPEAKER_TONES } from './speakers';

/** One segment as a card, with its own bottom margin and no side margins. */
function SegmentRow({
  segment,
  isProvisional = false,
  isHighlighted = false,
  onPress,
  onChangeSpeaker,
  onPressLanguage,
}) {
  const { t, i18n } = useTranslation('transcript');
  const styles = useStyles();
  const { speaker, language, source, startMs } = segment;
  // Nearly every wrong label confuses these two, so one tap swaps them.
  const nextSpeaker = speaker === 'clinician' ? 'patient' : 'clinician';

  const text = (
    <Text
      color={isProvisional ? 'textMuted' : 'text'}
      style={[styles.text, getDirectionStyle(segment.text, language)]}
    >
      {segment.text}
    </Text>
  );

  return (
    <View
      style={[
        styles.card,
        isProvisional && styles.provisional,
        isHighlighted && styles.highlighted,
      ]}
    >
      <View style={styles.header}>
        <SegmentTag
          label={t(`speakers.${speaker}`)}
          tone={SPEAKER_TONES[speaker]}
          icon={onChangeSpeaker && 'swap-horizontal'}
          actionLabel={t('segment.changeSpeaker', {
            speaker: t(`speakers.${speaker}`),
            nextSpeaker: t(`speakers.${nextSpeaker}`),
          })}
          onPress={
            onChangeSpeaker && (() => onChangeSpeaker(segment, nextSpeaker))
          }
        />
        <SegmentTag
          label={getBaseLanguage(language).toUpperCase()}
          actionLabel={t('segment.language', {
            language: getLanguageName(language, i18n.language),
          })}
          onPress={onPressLanguage && (() => onPressLanguage(segment))}
        />
        {source === 'typed' && (
          <SegmentTag icon="keyboard-outline" label={t('segment.typed')} />
        )}
        {isHighlighted && (
          <Text variant="caption" color="primary">
            {t('segment.cited')}
          </Text>
        )}
        {source !== 'typed' && (
          <Text variant="caption" color="textMuted" style={styles.time}>
            {source === 'edited' && `${t('segment.edited')} · `}
            {formatClock(startMs)}
          </Text>
        )}
      </View>
      {onPress ? (
        <Touchable
          accessibilityHint={t('segment.editHint')}
          onPress={() => onPress(segment)}
          style={styles.editButton}
        >
          {text}
        </Touchable>
      ) : (
        text
      )}
    </View>
  );
}

export default memo(SegmentRow);

const useStyles = createThemedStyles(colors => ({
  card: {
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  provisional: {
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.background,
  },
  highlighted: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1.5px ${colors.primary}`,
  },
  header: {
    zIndex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
    pointerEvents: 'box-none',
  },
  time: {
    marginLeft: 'auto',
    fontVariant: ['tabular-nums'],
    pointerEvents: 'none',
  },
  // It extends under the header, so that the whole card is a touch target with no nested buttons.
  editButton: { marginTop: -sizes.touchTarget, paddingTop: sizes.touchTarget },
  text: { marginTop: -spacing.xs, paddingBottom: spacing.md },
}));
