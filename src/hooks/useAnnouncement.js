import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsLocked } from './useIsLocked';

/** Has the screen reader speak `message` when it appears or changes. A locked app waits for the unlock. */
export function useAnnouncement(message) {
  const isLocked = useIsLocked();

  useEffect(() => {
    if (message && !isLocked) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isLocked]);
}
