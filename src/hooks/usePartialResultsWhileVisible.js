import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { useIsLocked } from './useIsLocked';
import { useRuntime } from './useRuntime';

/** Partial results decode each utterance a second time, so they run only while someone can read them. */
export function usePartialResultsWhileVisible() {
  const { services, recorder } = useRuntime();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const appState = useSyncExternalStore(
    services.appState.subscribe,
    services.appState.getState,
  );
  const isVisible = isFocused && !isLocked && appState === 'active';

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    recorder.setPartialResultsEnabled(true);
    return () => recorder.setPartialResultsEnabled(false);
  }, [isVisible, recorder]);
}
