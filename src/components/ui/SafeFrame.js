import { useMemo } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '@hooks/useIsKeyboardVisible';

/**
 * Fills the window and keeps `children` clear of the keyboard and of the top and side insets.
 * They apply the remaining bottom inset themselves, so that a footer's color reaches the edge.
 */
export default function SafeFrame({ style, children, ...viewProps }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : bottom;
  const remainingInsets = useMemo(
    () => ({ top: 0, right: 0, bottom: bottomInset, left: 0 }),
    [bottomInset],
  );

  return (
    // Android needs the padding too: it does not resize an edge-to-edge window for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.frame,
        { paddingTop: top, paddingRight: right, paddingLeft: left },
        style,
      ]}
      {...viewProps}
    >
      <SafeAreaInsetsContext.Provider value={remainingInsets}>
        {children}
      </SafeAreaInsetsContext.Provider>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
