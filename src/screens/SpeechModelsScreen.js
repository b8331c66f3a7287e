import { useTranslation } from 'react-i18next';
import SpeechModelList from '@components/speechModels/SpeechModelList';
import Screen from '@components/ui/Screen';

export default function SpeechModelsScreen({ navigation }) {
  const { t } = useTranslation('settings');

  return (
    <Screen title={t('speechModels.title')} onBack={navigation.goBack}>
      <SpeechModelList />
    </Screen>
  );
}
