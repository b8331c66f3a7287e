import { Animated, Pressable, StyleSheet } from 'react-native';
import { useAndroidBack } from '@hooks/useAndroidBack';
import { useEntranceStyle } from '@hooks/useEntranceStyle';
import { useIsLocked } from '@hooks/useIsLocked';
import { createThemedStyles } from '@theme';
import SafeFrame from './SafeFrame';

/** Dims the window behind a sheet or dialog. A press outside `children`, or Android Back, calls `onDismiss`. */
export default function Backdrop({ onDismiss, style, children }) {
  const styles = useStyles();
  const { opacity, transform } = useEntranceStyle();
  const isLocked = useIsLocked();
  const handleDismiss = () => !isLocked && onDismiss?.();
  useAndroidBack(handleDismiss);

  return (
    <Animated.View
      onAccessibilityEscape={handleDismiss}
      style={[styles.scrim, { opacity }]}
    >
      <SafeFrame>
        <Animated.View style={[styles.content, { transform }, style]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={handleDismiss}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </Animated.View>
      </SafeFrame>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, overflow: 'hidden', backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center' },
}));
