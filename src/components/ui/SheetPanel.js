import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsHeaderHidden } from '@hooks/useIsHeaderHidden';
import {
  createThemedStyles,
  MAX_FIXED_FONT_SCALE,
  radii,
  spacing,
} from '@theme';
import FormScrollView from './FormScrollView';
import IconButton from './IconButton';
import Text from './Text';

export default function SheetPanel({
  title,
  isCentered,
  onClose,
  footer,
  children,
}) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isHeaderHidden = useIsHeaderHidden();

  return (
    <View
      role="dialog"
      aria-label={title}
      style={[
        styles.panel,
        isCentered ? styles.centered : { paddingBottom: insets.bottom },
      ]}
    >
      {!isHeaderHidden && (
        <View style={styles.header}>
          <Text
            role="heading"
            variant="subheading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton
            icon="close"
            color="textMuted"
            label={t('close')}
            onPress={() => onClose()}
          />
        </View>
      )}
      <FormScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </FormScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    marginTop: spacing.xxxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  centered: { marginBottom: spacing.xxxl, borderRadius: radii.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.xl,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
