import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing, useTheme } from '@theme';

export default function LoadingView() {
  const { t } = useTranslation('common');
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      accessible
      aria-label={t('loading')}
      size="large"
      color={colors.primary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.xxxl },
});
