import { createContext, useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

export const OverlayContext = createContext(null);

/** Draws `element` above every screen while the caller is mounted and `element` is not null. */
export function useOverlay(element) {
  const id = useId();
  const { setOverlay, removeOverlay } = useContext(OverlayContext).getState();
  const isVisible = element !== null;

  useLayoutEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    Keyboard.dismiss();
    return () => removeOverlay(id);
  }, [id, isVisible, removeOverlay]);

  useLayoutEffect(() => {
    if (element !== null) {
      setOverlay(id, element);
    }
  }, [id, element, setOverlay]);
}
