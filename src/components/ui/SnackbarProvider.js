import { useCallback, useEffect, useState } from 'react';
import { SnackbarContext } from '@hooks/useSnackbar';
import Snackbar from './Snackbar';

const CONFIRMATION_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

export default function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);
  const showSnackbar = useCallback(
    (message, { isError = false } = {}) => setSnackbar({ message, isError }),
    [],
  );

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    const timer = setTimeout(
      () => setSnackbar(null),
      snackbar.isError ? ERROR_DURATION_MS : CONFIRMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar && <Snackbar key={snackbar.message} {...snackbar} />}
    </SnackbarContext>
  );
}
