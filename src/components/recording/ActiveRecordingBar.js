import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '@components/ui/Icon';
import Text from '@components/ui/Text';
import Touchable from '@components/ui/Touchable';
import { useEncounter } from '@hooks/useEncounter';
import { useEncounterRecording } from '@hooks/useEncounterRecording';
import { useRecordingActions } from '@hooks/useRecordingActions';
import {
  MAX_FIXED_FONT_SCALE,
  radii,
  sizes,
  spacing,
  tones,
  useColumnStyle,
  useTheme,
} from '@theme';
import ElapsedTime from './ElapsedTime';
import { STATUS_APPEARANCES } from './recordingAppearance';

export default function ActiveRecordingBar({ encounterId, onPress }) {
  const { t } = useTranslation('recording');
  const { colors } = useTheme();
  const columnStyle = useColumnStyle();
  const { status } = useEncounterRecording(encounterId);
  const { data: encounter } = useEncounter(encounterId);
  const { stop } = useRecordingActions();

  const { icon, tone } = STATUS_APPEARANCES[status];
  const barStyle = [
    styles.bar,
    { backgroundColor: colors[tones[tone].background] },
  ];
  const textProps = {
    variant: 'smallStrong',
    color: tone,
    maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
  };
  const title = [t(`status.${status}`), onPress && encounter?.patientLabel]
    .filter(Boolean)
    .join(' · ');
  const summary = (
    <>
      <Icon name={icon} size={20} color={tone} />
      <Text {...textProps} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <ElapsedTime {...textProps} encounterId={encounterId} />
    </>
  );

  return (
    <View style={[columnStyle, styles.container]}>
      {onPress ? (
        <Touchable
          aria-label={`${t('returnToRecording')}. ${title}`}
          onPress={() => onPress(encounterId)}
          style={barStyle}
        >
          {summary}
          <Icon name="chevron-right" size={20} color={tone} />
        </Touchable>
      ) : (
        <View style={barStyle}>
          {summary}
          <Touchable
            disabled={stop.isPending}
            onPress={() => stop.mutate(encounterId)}
            style={styles.stopButton}
          >
            <Text {...textProps} style={styles.stopLabel}>
              {t('stop')}
            </Text>
          </Touchable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  title: { flex: 1 },
  stopButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: spacing.sm,
  },
  stopLabel: { textDecorationLine: 'underline' },
});
