import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/**
 * Returns `confirm({title, message, confirmLabel, cancelLabel?, isDestructive?})`.
 * Its promise resolves to true when confirmed, and to false when cancelled or dismissed.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
