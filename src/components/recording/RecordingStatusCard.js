import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '@components/ui/Card';
import Icon from '@components/ui/Icon';
import Text from '@components/ui/Text';
import { useEncounterRecording } from '@hooks/useEncounterRecording';
import { fonts, MAX_FIXED_FONT_SCALE, spacing } from '@theme';
import { getLanguageName } from '@utils/languageTags';
import ElapsedTime from './ElapsedTime';
import LevelMeter from './LevelMeter';
import { STATUS_APPEARANCES } from './recordingAppearance';

export default function RecordingStatusCard({ encounter, isCompact }) {
  const { t, i18n } = useTranslation('recording');
  const { status, activeLanguage } = useEncounterRecording(encounter.id);
  const { icon, tone } = STATUS_APPEARANCES[status];
  const labelProps = {
    variant: 'smallStrong',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
  };

  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      <View style={styles.labels}>
        <Icon name={icon} size={18} color={tone} />
        <Text {...labelProps} color={tone} style={styles.status}>
          {t(`status.${status}`)}
        </Text>
        {activeLanguage && (
          <>
            <Icon name="translate" size={16} color="textMuted" />
            <Text {...labelProps} color="textMuted" style={styles.language}>
              {getLanguageName(activeLanguage, i18n.language)}
            </Text>
          </>
        )}
      </View>
      <View style={isCompact ? styles.compactReadout : styles.readout}>
        <ElapsedTime
          encounterId={encounter.id}
          storedDurationSec={encounter.durationSec}
          maxFontSizeMultiplier={1}
          style={isCompact ? styles.compactTimer : styles.timer}
        />
        <LevelMeter
          isRecording={status === 'recording'}
          style={isCompact && styles.compactMeter}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  compactCard: { gap: 0, paddingTop: spacing.md, paddingBottom: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  status: { flexGrow: 1, flexShrink: 0 },
  language: { flexShrink: 1 },
  readout: { gap: spacing.xs },
  compactReadout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  timer: {
    fontFamily: fonts.semiBold,
    fontSize: 64,
    lineHeight: 72,
    letterSpacing: -2,
    textAlign: 'center',
  },
  compactTimer: {
    fontFamily: fonts.semiBold,
    fontSize: 44,
    lineHeight: 52,
    letterSpacing: -1.5,
  },
  compactMeter: { flex: 1 },
});
