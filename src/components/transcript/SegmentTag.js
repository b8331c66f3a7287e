import { StyleSheet, View } from 'react-native';
import StatusPill from '@components/ui/StatusPill';
import Touchable from '@components/ui/Touchable';
import { sizes } from '@theme';

/** A pill in a segment's header. With `onPress`, it is a full-size button named `actionLabel`. */
export default function SegmentTag({ onPress, actionLabel, ...pillProps }) {
  const pill = <StatusPill {...pillProps} />;

  return onPress ? (
    <Touchable aria-label={actionLabel} onPress={onPress} style={styles.button}>
      {pill}
    </Touchable>
  ) : (
    <View style={styles.label}>{pill}</View>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  label: { pointerEvents: 'none' },
});
