import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsHeaderHidden } from '@hooks/useIsHeaderHidden';
import { createThemedStyles, spacing, useColumnStyle } from '@theme';
import FormScrollView from './FormScrollView';
import ScreenHeader from './ScreenHeader';

/**
 * A header, a centered column of content, and a `footer` that stays above the keyboard.
 * With `isScrollable` false, `children` fill the screen with no gutters and scroll by themselves.
 * The enclosing `SafeFrame` handles the keyboard and the top and side insets.
 */
export default function Screen({
  title,
  subtitle,
  onBack,
  headerActions,
  width = 'content',
  isScrollable = true,
  scrollViewRef,
  footer,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle(width);
  const isHeaderHidden = useIsHeaderHidden();
  const paddingBottom = spacing.xxl + (footer ? 0 : insets.bottom);

  return (
    <View style={styles.screen}>
      {(title || onBack) && !isHeaderHidden ? (
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          onBack={onBack}
          actions={headerActions}
          width={width}
        />
      ) : null}
      {isScrollable ? (
        <FormScrollView
          ref={scrollViewRef}
          contentContainerStyle={[
            columnStyle,
            styles.scrollContent,
            { paddingBottom },
            contentStyle,
          ]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <View style={[columnStyle, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.xs },
  fixedContent: { flex: 1 },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.md },
}));
