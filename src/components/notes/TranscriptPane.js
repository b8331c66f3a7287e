import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import TranscriptView from '@components/transcript/TranscriptView';
import Text from '@components/ui/Text';
import { useVisitDay } from '@hooks/useVisitDay';
import { createThemedStyles, spacing, useColumnStyle } from '@theme';

/** The transcript beside a note on a tablet. */
function TranscriptPane({ encounter, highlight }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const columnStyle = useColumnStyle();
  const insets = useSafeAreaInsets();
  const formatVisitDay = useVisitDay();

  return (
    <View style={[styles.pane, { paddingBottom: insets.bottom }]}>
      <View style={[columnStyle, styles.header]}>
        <Text role="heading" variant="heading">
          {t('tab')}
        </Text>
        <Text variant="small" color="textMuted">
          {formatVisitDay(encounter)}
        </Text>
      </View>
      <TranscriptView
        key={encounter.id}
        encounter={encounter}
        highlight={highlight}
      />
    </View>
  );
}

export default memo(TranscriptPane);

const useStyles = createThemedStyles(colors => ({
  pane: {
    width: '44%',
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
