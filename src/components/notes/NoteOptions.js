import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LanguageSheet from '@components/profile/LanguageSheet';
import Chip from '@components/ui/Chip';
import { spacing } from '@theme';
import { getLanguageName } from '@utils/languageTags';

export default function NoteOptions({
  note,
  areSourcesShown,
  onToggleSources,
  onRegenerate,
}) {
  const { t, i18n } = useTranslation('notes');
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const language = getLanguageName(note.language, i18n.language);

  return (
    <View style={styles.options}>
      <Chip
        role="switch"
        aria-checked={areSourcesShown}
        isSelected={areSourcesShown}
        icon="format-quote-open"
        label={t('sources.showAll')}
        onPress={onToggleSources}
      />
      <Chip
        aria-label={t('outputLanguageValue', { language })}
        icon="translate"
        label={language}
        disabled={note.status === 'final'}
        onPress={() => setIsChoosingLanguage(true)}
      />
      <LanguageSheet
        isVisible={isChoosingLanguage}
        title={t('outputLanguage')}
        value={note.language}
        onSelect={onRegenerate}
        onClose={() => setIsChoosingLanguage(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
