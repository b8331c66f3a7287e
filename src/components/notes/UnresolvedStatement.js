import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@components/ui/Button';
import Icon from '@components/ui/Icon';
import Text from '@components/ui/Text';
import { listSources } from '@notes/citations';
import { createThemedStyles, radii, spacing, useLayout } from '@theme';
import SourceQuotes from './SourceQuotes';
import StatementText from './StatementText';

/** A statement that is not in the note, beside its sources. */
export default function UnresolvedStatement({
  title,
  statement,
  details,
  onAdd,
  onDismiss,
  onOpenTranscript,
}) {
  const { t } = useTranslation('notes');
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const { text } = statement;
  const buttonStyle = [styles.button, !isNarrow && styles.rowButton];

  return (
    <View style={styles.statement}>
      <View style={styles.header}>
        <Icon name="alert-outline" size={20} color="warning" />
        <Text variant="smallStrong" color="warning" style={styles.title}>
          {title}
        </Text>
      </View>
      <StatementText statement={statement} details={details} />
      <SourceQuotes
        sources={listSources(statement, details)}
        onOpenTranscript={onOpenTranscript}
      />
      <View style={[styles.buttons, !isNarrow && styles.row]}>
        <Button
          variant="plain"
          size="compact"
          label={t('unresolved.dismiss')}
          aria-label={t('unresolved.dismissLabel', { text })}
          onPress={onDismiss}
          style={buttonStyle}
        />
        <Button
          variant="plain"
          size="compact"
          label={t('unresolved.add')}
          aria-label={t('unresolved.addLabel', { text })}
          onPress={onAdd}
          style={buttonStyle}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  statement: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.warningTint,
  },
  header: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  rowButton: { flex: 1 },
  // The buttons have equal weight, so that neither reads as the safe default.
  button: {
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
}));
