import { useMutation } from '@tanstack/react-query';
import { updateProfile } from '@database/userRepository';
import { useErrorSnackbar } from './useErrorSnackbar';
import { useRuntime } from './useRuntime';

export function useUpdateProfile() {
  const { database } = useRuntime();
  const showError = useErrorSnackbar();

  return useMutation({
    mutationFn: changes => updateProfile(database, changes),
    onError: showError,
  });
}
