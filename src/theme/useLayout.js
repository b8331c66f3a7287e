import { useWindowDimensions } from 'react-native';
import { maxWidths, spacing } from './scales';

const TABLET_SHORTEST_SIDE = 600;
const NARROW_SCALED_WIDTH = 280;

/** `isNarrow` means that the text is too large for the window to hold two controls in a row. */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_SHORTEST_SIDE;

  return {
    isTablet,
    isNarrow: width / fontScale < NARROW_SCALED_WIDTH,
    gutter: isTablet ? spacing.xxl : spacing.xl,
  };
}

/** Returns the style of a centered column with gutters. `width` is a key of `maxWidths`, or `full`. */
export function useColumnStyle(width = 'content') {
  const { gutter } = useLayout();

  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: width === 'full' ? '100%' : maxWidths[width] + 2 * gutter,
    paddingHorizontal: gutter,
  };
}
