import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useColumnStyle } from '@theme';
import IconButton from './IconButton';
import Text from './Text';

// The header does not scroll, so its text scales less than the content's, as in the system's bars.
const MAX_HEADER_FONT_SCALE = 1.3;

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
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="small"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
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
