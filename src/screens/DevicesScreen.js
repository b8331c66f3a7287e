import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import SessionRow from '@components/settings/SessionRow';
import ErrorView from '@components/ui/ErrorView';
import ListGroup from '@components/ui/ListGroup';
import LoadingView from '@components/ui/LoadingView';
import Screen from '@components/ui/Screen';
import { useRuntime } from '@hooks/useRuntime';

const sortSessions = sessions =>
  [...sessions].sort(
    (first, second) =>
      Number(second.current) - Number(first.current) ||
      second.lastSeenAt - first.lastSeenAt,
  );

export default function DevicesScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { api } = useRuntime();
  const query = useQuery({
    queryKey: ['sessions'],
    queryFn: () => api.sessions.listSessions(),
    select: sortSessions,
  });

  return (
    <Screen title={t('devices.title')} onBack={navigation.goBack}>
      {query.isPending && <LoadingView />}
      {query.isError && (
        <ErrorView error={query.error} onRetry={query.refetch} />
      )}
      {query.isSuccess && (
        <ListGroup footnote={t('devices.footnote')}>
          {query.data.map(session => (
            <SessionRow
              key={session.id}
              session={session}
              onRevoked={query.refetch}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
