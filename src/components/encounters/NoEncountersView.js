import { useTranslation } from 'react-i18next';
import ErrorView from '@components/ui/ErrorView';
import LoadingView from '@components/ui/LoadingView';
import StateView from '@components/ui/StateView';
import { useSyncStore } from '@store/syncStore';

/** Says why `query`, from `useEncounterPages`, has no rows. */
export default function NoEncountersView({
  query,
  isFiltered,
  onClearFilters,
}) {
  const { t } = useTranslation('encounters');
  const isRestoring = useSyncStore(state => state.isRestoring);

  if (query.isError) {
    return <ErrorView error={query.error} onRetry={query.refetch} />;
  }
  if (isFiltered) {
    return (
      <StateView
        icon="magnify"
        tone="neutral"
        message={t('noMatches')}
        action={{ label: t('filter.clear'), onPress: onClearFilters }}
      />
    );
  }
  if (query.isPending || query.isPlaceholderData || isRestoring) {
    return <LoadingView />;
  }
  return <StateView icon="microphone-outline" message={t('empty')} />;
}
