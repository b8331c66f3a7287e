import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '@components/ui/Button';
import IconButton from '@components/ui/IconButton';
import ListRow from '@components/ui/ListRow';
import { useConfirm } from '@hooks/useConfirm';
import { useSpeechModelActions } from '@hooks/useSpeechModelActions';
import { spacing } from '@theme';
import { getLanguageName } from '@utils/languageTags';
import { isDownloadable } from './isDownloadable';
import SpeechModelStatus from './SpeechModelStatus';

const statusAppearances = {
  installed: { icon: 'check', tone: 'success' },
  downloading: { icon: 'progress-download', tone: 'info' },
  failed: { icon: 'alert-outline', tone: 'warning' },
};
const defaultAppearance = { icon: 'translate', tone: 'neutral' };

export default function SpeechModelRow({ language, model }) {
  const { t, i18n } = useTranslation('speechModels');
  const confirm = useConfirm();
  const { addLanguage, removeLanguage } = useSpeechModelActions();
  const languageName = getLanguageName(language, i18n.language);
  const textValues = { language: languageName };

  const confirmRemoval = async () => {
    const isConfirmed = await confirm({
      title: t('removal.title', textValues),
      message: t('removal.message'),
      confirmLabel: t('removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeLanguage(language);
    }
  };

  const getAction = () => {
    if (model.status === 'downloading' || model.status === 'failed') {
      return {
        icon: 'close',
        color: 'textMuted',
        label: t('cancelDownload', textValues),
        onPress: () => removeLanguage(language),
      };
    }
    if (isDownloadable(model)) {
      return {
        icon: 'download',
        label: t('downloadLanguage', textValues),
        onPress: () => addLanguage(language),
      };
    }
    if (model.status === 'installed' && model.isRemovable) {
      return {
        icon: 'trash-can-outline',
        color: 'danger',
        label: t('removeLanguage', textValues),
        onPress: confirmRemoval,
      };
    }
    return null;
  };
  const action = getAction();

  return (
    <ListRow
      {...(statusAppearances[model.status] ?? defaultAppearance)}
      label={languageName}
      trailing={action && <IconButton {...action} style={styles.action} />}
    >
      <SpeechModelStatus languageName={languageName} model={model} />
      {model.status === 'failed' && (
        <Button
          variant="secondary"
          size="compact"
          label={t('common:retry')}
          onPress={() => addLanguage(language)}
          style={styles.retry}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  retry: { alignSelf: 'flex-start', marginTop: spacing.sm },
  action: { marginHorizontal: -spacing.sm, marginVertical: -spacing.xs },
});
