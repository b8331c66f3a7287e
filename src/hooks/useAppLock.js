import { useCallback, useEffect, useRef, useState } from 'react';
import { useSessionStore } from '@store/sessionStore';
import { hasLockTimeoutElapsed, readClocks } from '@utils/lockTimeout';
import { useRuntime } from './useRuntime';

/** Locks a signed-in app on a cold start, and when it returns after the lock timeout. */
export function useAppLock() {
  const { appState } = useRuntime().services;
  const isSignedIn = useSessionStore(state => state.status === 'signedIn');
  const isRestoredSession = useSessionStore(state => state.isRestoredSession);
  const [needsUnlock, setNeedsUnlock] = useState(isRestoredSession);
  const [isActive, setIsActive] = useState(appState.getState() === 'active');
  const inactiveSinceRef = useRef(null);

  useEffect(() => {
    const handleAppState = state => {
      setIsActive(state === 'active');
      if (state !== 'active') {
        inactiveSinceRef.current ??= readClocks();
        return;
      }
      const inactiveSince = inactiveSinceRef.current;
      inactiveSinceRef.current = null;
      if (inactiveSince && hasLockTimeoutElapsed(inactiveSince, readClocks())) {
        setNeedsUnlock(true);
      }
    };
    handleAppState(appState.getState());
    return appState.subscribe(handleAppState);
  }, [appState]);

  const unlock = useCallback(() => {
    // The system's prompt makes the app inactive, and that time must not lock it again.
    inactiveSinceRef.current &&= readClocks();
    setNeedsUnlock(false);
  }, []);

  return { isActive, isLocked: isSignedIn && needsUnlock, unlock };
}
