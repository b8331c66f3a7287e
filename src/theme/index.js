export { tones } from './palettes';
export * from './scales';
export { useColumnStyle, useLayout } from './useLayout';
export { createThemedStyles, useTheme } from './useTheme';
