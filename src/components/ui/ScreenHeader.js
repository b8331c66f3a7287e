import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_FIXED_FONT_SCALE, sizes, spacing, useColumnStyle } from '@theme';
import IconButton from './IconButton';
import Text from './Text';

export default function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
  width,
}) {
  const { t } = useTranslation('common');
  const columnStyle = useColumnStyle(width);

  return (
    <View style={[columnStyle, styles.header]}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={t('back')}
          onPress={() => onBack()}
          style={styles.back}
        />
      )}
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            variant={onBack ? 'heading' : 'largeTitle'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="small"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    paddingVertical: spacing.sm,
  },
  back: { marginLeft: -spacing.md },
  titles: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
});
