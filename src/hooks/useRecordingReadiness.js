import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from './useRuntime';

/**
 * Returns `permission` and `storage`, each undefined until known, and `recheck()`.
 * Both change in system settings, so they are checked again when the app becomes active.
 */
export function useRecordingReadiness() {
  const { services, recorder } = useRuntime();
  const { data, refetch } = useQuery({
    queryKey: ['recordingReadiness'],
    queryFn: async () => ({
      permission: await services.permissions.checkRecording(),
      storage: await recorder.checkStorage(),
    }),
  });

  useEffect(
    () =>
      services.appState.subscribe(state => {
        if (state === 'active') {
          refetch();
        }
      }),
    [services, refetch],
  );

  return { ...data, recheck: refetch };
}
