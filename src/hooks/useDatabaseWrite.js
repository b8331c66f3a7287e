import { useCallback } from 'react';
import { useErrorSnackbar } from './useErrorSnackbar';
import { useRuntime } from './useRuntime';

/** Binds the repository function `write` to the database, and shows its failure in a snackbar. */
export function useDatabaseWrite(write) {
  const { database } = useRuntime();
  const showError = useErrorSnackbar();

  return useCallback(
    (...args) => write(database, ...args).catch(showError),
    [database, showError, write],
  );
}
