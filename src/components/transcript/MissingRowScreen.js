import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ErrorView from '@components/ui/ErrorView';
import LoadingView from '@components/ui/LoadingView';
import Screen from '@components/ui/Screen';
import StateView from '@components/ui/StateView';

/** Replaces a screen whose `query` is loading, has failed, or found that its row is deleted. */
export default function MissingRowScreen({ query, deletedTitle }) {
  const { t } = useTranslation('transcript');
  const navigation = useNavigation();

  return (
    <Screen onBack={navigation.goBack}>
      {query.isPending && <LoadingView />}
      {query.isError && (
        <ErrorView error={query.error} onRetry={query.refetch} />
      )}
      {query.isSuccess && (
        <StateView
          icon="trash-can-outline"
          tone="neutral"
          title={deletedTitle}
          action={{
            label: t('encounter.goToList'),
            onPress: () => navigation.popToTop(),
          }}
        />
      )}
    </Screen>
  );
}
