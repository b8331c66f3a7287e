import { darkColors, lightColors, tones } from '@theme/palettes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/[0-9A-F]{2}/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const pairColors = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );

const surfaces = ['background', 'surface'];
const tints = Object.values(tones).map(tone => tone.background);
const textPairs = [
  ...pairColors(['text', 'textMuted'], [...surfaces, ...tints]),
  ...['primary', 'success', 'warning', 'danger'].flatMap(name =>
    pairColors([name], [...surfaces, `${name}Tint`]),
  ),
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s palette', (_, colors) => {
  test.each(textPairs)('%s on %s meets WCAG AA', (foreground, background) => {
    expect(
      getContrastRatio(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(surfaces)('controlBorder on %s meets WCAG AA', background => {
    expect(
      getContrastRatio(colors.controlBorder, colors[background]),
    ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});

test('both palettes define the same color names', () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors));
});
