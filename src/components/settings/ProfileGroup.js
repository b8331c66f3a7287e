import { useTranslation } from 'react-i18next';
import ListGroup from '@components/ui/ListGroup';
import ListRow from '@components/ui/ListRow';
import { SETTING_ICONS } from '@constants/encounterSettings';
import { useSessionStore } from '@store/sessionStore';
import { formatClinician } from '@utils/formatClinician';
import { getLanguageName } from '@utils/languageTags';

export default function ProfileGroup({ onEdit }) {
  const { t, i18n } = useTranslation('profile');
  const user = useSessionStore(state => state.user);

  const formatLanguage = tag => getLanguageName(tag, i18n.language);
  const rows = [
    {
      icon: 'account-outline',
      label: t('displayName'),
      description: formatClinician(user),
    },
    {
      icon: SETTING_ICONS[user.defaultSetting],
      label: t('defaultSetting'),
      description: t(`common:setting.${user.defaultSetting}`),
    },
    {
      icon: 'translate',
      label: t('spokenLanguages'),
      description: user.spokenLanguages.map(formatLanguage).join(', '),
    },
    {
      icon: 'file-document-outline',
      label: t('outputLanguage'),
      description: formatLanguage(user.outputLanguage),
    },
  ];

  return (
    <ListGroup title={t('title')}>
      {rows.map(row => (
        <ListRow key={row.icon} hasChevron onPress={onEdit} {...row} />
      ))}
    </ListGroup>
  );
}
