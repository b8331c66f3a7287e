import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Screen from '@components/ui/Screen';
import { spacing, useColumnStyle } from '@theme';
import LiveTranscript from './LiveTranscript';
import RecordingControls from './RecordingControls';
import RecordingStatusCard from './RecordingStatusCard';

const COMPACT_SCALED_HEIGHT = 700;

/** In portrait, the timer is above the transcript and the controls are below it. In landscape, both are beside it. */
export default function RecordingLayout({ encounter, onBack }) {
  const { t } = useTranslation('recording');
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  const columnWidth = isLandscape ? 'wide' : 'content';
  const columnStyle = useColumnStyle(columnWidth);

  const subtitle = [t(`common:setting.${encounter.setting}`), encounter.reason]
    .filter(Boolean)
    .join(' · ');
  const statusCard = (
    <RecordingStatusCard
      encounter={encounter}
      isCompact={height / fontScale < COMPACT_SCALED_HEIGHT}
    />
  );
  const controls = <RecordingControls encounter={encounter} />;

  return (
    <Screen
      title={encounter.patientLabel}
      subtitle={subtitle}
      onBack={onBack}
      width={columnWidth}
      isScrollable={false}
      footer={isLandscape ? null : controls}
      contentStyle={[
        columnStyle,
        isLandscape && [styles.row, { paddingBottom: insets.bottom }],
      ]}
    >
      {isLandscape ? (
        <View style={styles.sidePanel}>
          <ScrollView alwaysBounceVertical={false}>{statusCard}</ScrollView>
          {controls}
        </View>
      ) : (
        <View style={styles.topPanel}>{statusCard}</View>
      )}
      <LiveTranscript encounter={encounter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  sidePanel: {
    width: '40%',
    minWidth: 260,
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  topPanel: { paddingBottom: spacing.sm },
});
