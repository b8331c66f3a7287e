import { StyleSheet } from 'react-native';
import Text from '@components/ui/Text';
import { useRecordingStore } from '@store/recordingStore';
import { formatClock } from '@utils/formatDuration';

/** The recorder's clock, or `storedDurationSec` while the recorder does not hold `encounterId`. */
export default function ElapsedTime({
  encounterId,
  storedDurationSec = 0,
  style,
  ...textProps
}) {
  // Selecting the text renders once a second, not once an audio buffer.
  const clockText = useRecordingStore(state =>
    formatClock(
      state.encounterId === encounterId
        ? state.elapsedMs
        : storedDurationSec * 1000,
    ),
  );

  return (
    <Text role="timer" style={[styles.clock, style]} {...textProps}>
      {clockText}
    </Text>
  );
}

const styles = StyleSheet.create({
  clock: { fontVariant: ['tabular-nums'] },
});
