import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '@components/ui/Chip';
import Field from '@components/ui/Field';
import { LANGUAGES } from '@constants/languages';
import { MAX_SPOKEN_LANGUAGE_COUNT } from '@constants/limits';
import { spacing } from '@theme';
import { getBaseLanguage, getLanguageName } from '@utils/languageTags';

const COMMON_LANGUAGE_TAGS = ['en', 'es'];

/** An ordered multiple choice: transcription starts in the first language of `value`. */
export default function SpokenLanguagesField({
  label,
  value,
  onChange,
  error,
}) {
  const { t, i18n } = useTranslation('profile');
  const selectedTags = value.map(getBaseLanguage);
  const [initialTags] = useState(selectedTags);
  const [isExpanded, setIsExpanded] = useState(false);

  const visibleTags = new Set([
    ...COMMON_LANGUAGE_TAGS,
    ...initialTags,
    ...(isExpanded ? LANGUAGES.map(({ tag }) => tag) : []),
    ...selectedTags,
  ]);
  const isFull = value.length >= MAX_SPOKEN_LANGUAGE_COUNT;
  const hint =
    value.length > 0 &&
    t('spokenLanguagesHint', {
      maxCount: MAX_SPOKEN_LANGUAGE_COUNT,
      language: getLanguageName(value[0], i18n.language),
    });

  const toggleLanguage = tag =>
    onChange(
      selectedTags.includes(tag)
        ? value.filter(selectedTag => getBaseLanguage(selectedTag) !== tag)
        : [...value, tag],
    );

  return (
    <Field label={label} hint={hint} error={error}>
      <View role="group" aria-label={label} style={styles.options}>
        {[...visibleTags].map(tag => {
          const isSelected = selectedTags.includes(tag);

          return (
            <Chip
              key={tag}
              role="checkbox"
              aria-checked={isSelected}
              isSelected={isSelected}
              disabled={isFull && !isSelected}
              icon={isSelected ? 'check' : 'plus'}
              label={getLanguageName(tag, i18n.language)}
              onPress={() => toggleLanguage(tag)}
            />
          );
        })}
        {!isExpanded && (
          <Chip
            label={t('more')}
            aria-label={t('moreLanguages')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
