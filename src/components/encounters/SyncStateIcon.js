import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '@components/ui/Icon';

const syncStateIcons = {
  synced: { name: 'cloud-check-outline', color: 'textMuted' },
  pending: { name: 'cloud-upload-outline', color: 'warning' },
  failed: { name: 'cloud-alert-outline', color: 'danger' },
};

export default function SyncStateIcon({ syncState }) {
  const { t } = useTranslation('encounters');

  return (
    <View accessible role="img" aria-label={t(`syncState.${syncState}`)}>
      <Icon size={20} {...syncStateIcons[syncState]} />
    </View>
  );
}
