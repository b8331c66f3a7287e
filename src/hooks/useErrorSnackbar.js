import { useCallback } from 'react';
import { useErrorMessage } from './useErrorMessage';
import { useSnackbar } from './useSnackbar';

/** Returns `showError(error)`, for the `onError` of a mutation that has no form to show it in. */
export function useErrorSnackbar() {
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();

  return useCallback(
    error => showSnackbar(getErrorMessage(error), { isError: true }),
    [showSnackbar, getErrorMessage],
  );
}
