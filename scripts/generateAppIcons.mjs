// Renders the app icons, launch logos and notification icon from the logo.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from '../dev/findChromium.js';

const IOS_ASSETS = 'ios/Windrow/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_LOGO_SIZE = 96;

// The logo's first `rect` is its rounded tile. Each system masks an icon with its own shape.
const SQUARE_TILE = 'svg > rect:first-child { rx: 0 }';
const NO_TILE = 'svg > rect:first-child { display: none }';

const iosImages = [
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    css: SQUARE_TILE,
    // The App Store refuses an icon with an alpha channel.
    isOpaque: true,
  },
  ...[2, 3].map(scale => ({
    path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    size: LAUNCH_LOGO_SIZE * scale,
  })),
];

const androidImages = Object.entries(ANDROID_SCALES).flatMap(
  ([density, scale]) => [
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      size: 108 * scale,
      // Only the middle 66 of an adaptive icon's 108 dp show under every mask.
      css: `${NO_TILE} svg { scale: calc(66 / 108) }`,
    },
    {
      path: `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
      size: 24 * scale,
      css: `${NO_TILE} svg { scale: 1.35; filter: brightness(0) invert(1) }`,
    },
    {
      path: `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
      size: LAUNCH_LOGO_SIZE * scale,
    },
  ],
);

const logo = readFileSync('src/assets/images/logo.svg', 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  for (const image of [...iosImages, ...androidImages]) {
    await page.setViewportSize({ width: image.size, height: image.size });
    await page.setContent(
      `<style>body { margin: 0; overflow: hidden } ${image.css ?? ''}</style>${logo}`,
    );
    await page.screenshot({
      path: image.path,
      omitBackground: !image.isOpaque,
    });
    console.log(image.path);
  }
} finally {
  await browser.close();
}
