import { Dimensions } from 'react-native';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1024, height: 1366 };

/** Call before rendering. */
export function setWindowSize(size) {
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
}
