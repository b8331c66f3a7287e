import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Notice from '@components/ui/Notice';
import StatusPill from '@components/ui/StatusPill';
import { countUnresolvedStatements } from '@notes/unresolvedStatements';
import { spacing } from '@theme';

// The target is about grade 6.
const MAX_PLAIN_READING_GRADE = 7;

export default function NoteSummary({ note }) {
  const { t } = useTranslation('notes');
  const unresolvedCount = countUnresolvedStatements(note);
  // The formulas go below 1 for very short sentences.
  const grade = Math.max(1, Math.round(note.readingGrade));

  return (
    <>
      {note.status === 'draft' ? (
        <Notice
          icon="creation"
          title={t('banner.draft')}
          message={t('banner.draftHint')}
        />
      ) : (
        <Notice
          tone="success"
          icon="lock-outline"
          title={t('banner.final')}
          message={t('banner.finalHint')}
        />
      )}
      <View style={styles.pills}>
        <StatusPill label={t('version', { version: note.version })} />
        {typeof note.readingGrade === 'number' && (
          <StatusPill
            tone={grade > MAX_PLAIN_READING_GRADE ? 'warning' : 'neutral'}
            icon="book-open-outline"
            label={t('readingGrade', { grade })}
          />
        )}
        {unresolvedCount > 0 && (
          <StatusPill
            tone="warning"
            icon="alert-outline"
            label={t('unresolved.count', { total: unresolvedCount })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
