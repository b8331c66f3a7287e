import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecordingStore } from '@store/recordingStore';
import { createThemedStyles } from '@theme';

const BAR_DURATION_MS = 100;
const BAR_WIDTH = 3;
const BAR_GAP = 4;
const METER_HEIGHT = 40;
const MAX_BAR_COUNT = 100;

const getBarIndex = ({ elapsedMs }) => Math.floor(elapsedMs / BAR_DURATION_MS);

/** The microphone level of the last few seconds, newest on the right. No other component reads `level`. */
export default function LevelMeter({ isRecording, style }) {
  const { t } = useTranslation('recording');
  const styles = useStyles();
  const [levels, setLevels] = useState(() => Array(MAX_BAR_COUNT).fill(0));
  const [width, setWidth] = useState(0);
  const barCount = Math.max(1, Math.floor(width / (BAR_WIDTH + BAR_GAP)));

  useEffect(() => {
    if (!isRecording) {
      return undefined;
    }
    return useRecordingStore.subscribe((state, previousState) => {
      if (getBarIndex(state) !== getBarIndex(previousState)) {
        setLevels(previousLevels => [...previousLevels.slice(1), state.level]);
      }
    });
  }, [isRecording]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('levelMeter')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.meter, style]}
    >
      {levels.slice(-barCount).map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            !isRecording && styles.pausedBar,
            { height: level * METER_HEIGHT },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: METER_HEIGHT,
    overflow: 'hidden',
  },
  bar: {
    width: BAR_WIDTH,
    minHeight: BAR_WIDTH,
    borderRadius: BAR_WIDTH,
    backgroundColor: colors.primary,
  },
  pausedBar: { backgroundColor: colors.controlBorder },
}));
