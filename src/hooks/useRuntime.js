import { useContext } from 'react';
import { RuntimeContext } from '@runtime/runtimeContext';

/** Returns the long-lived objects that `startRuntime` created. */
export function useRuntime() {
  return useContext(RuntimeContext);
}
