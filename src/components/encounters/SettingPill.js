import { useTranslation } from 'react-i18next';
import StatusPill from '@components/ui/StatusPill';
import { SETTING_ICONS } from '@constants/encounterSettings';

export default function SettingPill({ setting }) {
  const { t } = useTranslation('common');

  return (
    <StatusPill
      tone={setting === 'hospital' ? 'info' : 'neutral'}
      icon={SETTING_ICONS[setting]}
      label={t(`setting.${setting}`)}
    />
  );
}
