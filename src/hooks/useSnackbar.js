import { createContext, useContext } from 'react';

export const SnackbarContext = createContext(null);

/** Returns `showSnackbar(message, {isError}?)`, which shows `message` for a few seconds. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}
