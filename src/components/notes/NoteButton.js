import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Icon from '@components/ui/Icon';
import IconTile from '@components/ui/IconTile';
import Text from '@components/ui/Text';
import Touchable from '@components/ui/Touchable';
import { spacing, useLayout, useTheme } from '@theme';
import NoteStatusPill from './NoteStatusPill';

export default function NoteButton({
  noteType,
  status,
  waitReason,
  hasNote,
  onPress,
}) {
  const { t, i18n } = useTranslation('notes');
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const { icon, isPrimary, titles, descriptions } = noteType;
  const title = titles[i18n.language];
  const description = waitReason
    ? t(`waitReason.${waitReason}`)
    : descriptions[i18n.language];
  const labelParts = [title, status && t(`status.${status}`), description];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-busy={status === 'drafting'}
      accessibilityHint={hasNote ? t('openHint') : t('draftHint')}
      onPress={onPress}
      style={[styles.button, isPrimary && styles.primary]}
    >
      {!isNarrow && <IconTile icon={icon} size={isPrimary ? 48 : 36} />}
      <View style={styles.content}>
        <Text variant={isPrimary ? 'subheading' : 'bodyStrong'}>{title}</Text>
        <Text variant="small" color={waitReason ? 'warning' : 'textMuted'}>
          {description}
        </Text>
        {status && <NoteStatusPill status={status} style={styles.status} />}
      </View>
      {status === 'drafting' && <ActivityIndicator color={colors.primary} />}
      {status === null && <Icon name="creation" color="primary" />}
      {hasNote && <Icon name="chevron-right" color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  primary: { minHeight: 96, paddingVertical: spacing.lg },
  content: { flex: 1 },
  status: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
