import { useWindowDimensions } from 'react-native';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const MIN_WINDOW_HEIGHT = 480;

/** On a phone in landscape, only the focused field and its button fit above the keyboard. */
export function useIsHeaderHidden() {
  const { height } = useWindowDimensions();

  return useIsKeyboardVisible() && height < MIN_WINDOW_HEIGHT;
}
