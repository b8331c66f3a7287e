import { useTranslation } from 'react-i18next';
import IconButton from '@components/ui/IconButton';
import SegmentedControl from '@components/ui/SegmentedControl';
import TextField from '@components/ui/TextField';
import { ENCOUNTER_SETTINGS } from '@constants/encounterSettings';

/** `filters` is `{searchText, setting}`, where a null `setting` matches every encounter. */
export default function EncounterFilters({ filters, onChange }) {
  const { t } = useTranslation('encounters');
  const settingOptions = [
    { value: null, label: t('filter.all') },
    ...ENCOUNTER_SETTINGS.map(setting => ({
      value: setting,
      label: t(`common:setting.${setting}`),
    })),
  ];
  const setSearchText = searchText => onChange({ ...filters, searchText });

  return (
    <>
      <TextField
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t('search.placeholder')}
        icon="magnify"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        value={filters.searchText}
        onChangeText={setSearchText}
        trailing={
          filters.searchText !== '' && (
            <IconButton
              icon="close-circle"
              color="textMuted"
              label={t('search.clear')}
              onPress={() => setSearchText('')}
            />
          )
        }
      />
      <SegmentedControl
        label={t('filter.label')}
        options={settingOptions}
        value={filters.setting}
        onChange={setting => onChange({ ...filters, setting })}
      />
    </>
  );
}
