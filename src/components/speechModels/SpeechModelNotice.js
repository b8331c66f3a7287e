import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Notice from '@components/ui/Notice';
import Text from '@components/ui/Text';
import { useSpeechModelActions } from '@hooks/useSpeechModelActions';
import { useSpeechModelStore } from '@store/speechModelStore';
import { spacing } from '@theme';
import { getBaseLanguage, getLanguageName } from '@utils/languageTags';
import { isDownloadable } from './isDownloadable';
import SpeechModelStatus from './SpeechModelStatus';

/** Says which of `languages` cannot be transcribed yet, and offers their download. `noticeProps` can replace the wording. */
export default function SpeechModelNotice({ languages, ...noticeProps }) {
  const { t, i18n } = useTranslation('speechModels');
  const { addLanguage } = useSpeechModelActions();
  const modelsByLanguage = useSpeechModelStore(state => state.languages);

  const baseLanguages = languages.map(getBaseLanguage);
  const missingLanguages = Object.keys(modelsByLanguage).filter(
    language =>
      baseLanguages.includes(language) &&
      modelsByLanguage[language].status !== 'installed',
  );
  const downloadableLanguages = missingLanguages.filter(language =>
    isDownloadable(modelsByLanguage[language]),
  );
  const downloadAction = {
    label: t('download'),
    onPress: () => downloadableLanguages.forEach(addLanguage),
  };

  if (missingLanguages.length === 0) {
    return null;
  }
  return (
    <Notice
      icon="translate"
      title={t('notice.title')}
      message={t('notice.message')}
      actions={downloadableLanguages.length > 0 ? [downloadAction] : []}
      {...noticeProps}
    >
      {missingLanguages.map(language => {
        const languageName = getLanguageName(language, i18n.language);

        return (
          <View key={language} style={styles.language}>
            <Text variant="smallStrong">{languageName}</Text>
            <SpeechModelStatus
              languageName={languageName}
              model={modelsByLanguage[language]}
            />
          </View>
        );
      })}
    </Notice>
  );
}

const styles = StyleSheet.create({
  language: { marginTop: spacing.xs },
});
