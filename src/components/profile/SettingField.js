import { useTranslation } from 'react-i18next';
import Field from '@components/ui/Field';
import SegmentedControl from '@components/ui/SegmentedControl';
import {
  ENCOUNTER_SETTINGS,
  SETTING_ICONS,
} from '@constants/encounterSettings';

export default function SettingField({ label, value, onChange }) {
  const { t } = useTranslation('common');
  const options = ENCOUNTER_SETTINGS.map(setting => ({
    value: setting,
    label: t(`setting.${setting}`),
    icon: SETTING_ICONS[setting],
  }));

  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
