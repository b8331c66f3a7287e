import { useTranslation } from 'react-i18next';
import AccountGroup from '@components/settings/AccountGroup';
import AppLockRow from '@components/settings/AppLockRow';
import AutoDeleteAudioRow from '@components/settings/AutoDeleteAudioRow';
import ProfileGroup from '@components/settings/ProfileGroup';
import ListGroup from '@components/ui/ListGroup';
import ListRow from '@components/ui/ListRow';
import Screen from '@components/ui/Screen';
import Text from '@components/ui/Text';
import { useRuntime } from '@hooks/useRuntime';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { deviceInfo } = useRuntime().services;

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <ProfileGroup onEdit={() => navigation.navigate('ProfileSettings')} />
      <ListGroup title={t('group.recording')} footnote={t('audioFootnote')}>
        <ListRow
          icon="waveform"
          label={t('speechModels.title')}
          description={t('speechModels.description')}
          hasChevron
          onPress={() => navigation.navigate('SpeechModels')}
        />
        <AutoDeleteAudioRow />
      </ListGroup>
      <ListGroup title={t('group.security')}>
        <AppLockRow />
        <ListRow
          icon="tablet-cellphone"
          label={t('devices.title')}
          hasChevron
          onPress={() => navigation.navigate('Devices')}
        />
      </ListGroup>
      <AccountGroup />
      <Text variant="small" color="textMuted" align="center">
        {t('version', { version: deviceInfo.getAppVersion() })}
      </Text>
    </Screen>
  );
}
