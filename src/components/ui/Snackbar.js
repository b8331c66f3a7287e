import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useEntranceStyle } from '@hooks/useEntranceStyle';
import { useIsKeyboardVisible } from '@hooks/useIsKeyboardVisible';
import { createThemedStyles, radii, spacing } from '@theme';
import Icon from './Icon';
import Text from './Text';

// Clears the tallest footer, which has two rows of controls.
const BOTTOM_OFFSET = 148;

/** Floats above the footer, or at the top of the window while the keyboard is open. */
export default function Snackbar({ message, isError }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle();
  const position = useIsKeyboardVisible()
    ? { top: insets.top + spacing.sm }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  const color = isError ? 'onDanger' : 'background';
  useAnnouncement(message);

  return (
    <Animated.View
      style={[
        styles.snackbar,
        isError && styles.error,
        position,
        entranceStyle,
      ]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        size={20}
        color={color}
      />
      <Text
        role={isError ? 'alert' : 'status'}
        variant="smallStrong"
        color={color}
        style={styles.message}
      >
        {message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  snackbar: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)',
    pointerEvents: 'none',
  },
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
