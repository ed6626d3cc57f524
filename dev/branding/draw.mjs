// Redraws the logo, sign-in illustration, app icons and launch images:
// node dev/branding/draw.mjs
import {fileURLToPath} from 'node:url';
import {renderImages} from '../sampleCards/artwork/renderImages.mjs';
import {
  DARK_PRIMARY_COLOR,
  PRIMARY_COLOR,
  drawAppIcon,
  drawMark,
  drawSignInIllustration,
} from './artwork.mjs';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Flipstack/Images.xcassets';
const SCALE_BY_SUFFIX = {'': 1, '@2x': 2, '@3x': 3};
const SCALE_BY_DENSITY = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const resolvePath = path =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Describes a square of `viewSize` units around the origin, rendered at `pixelSize`. */
function describeSquare(path, elements, viewSize, pixelSize) {
  return {
    path: resolvePath(path),
    elements,
    viewBox: `${-viewSize / 2} ${-viewSize / 2} ${viewSize} ${viewSize}`,
    width: pixelSize,
    height: pixelSize,
    screenshotOptions: {omitBackground: true},
  };
}

const scaledImages = Object.entries(SCALE_BY_SUFFIX).flatMap(
  ([suffix, scale]) => [
    {
      path: resolvePath(`src/assets/signInCards${suffix}.png`),
      elements: drawSignInIllustration(),
      viewBox: '0 0 350 280',
      width: 350 * scale,
      height: 280 * scale,
      screenshotOptions: {omitBackground: true},
    },
    describeSquare(
      `src/assets/logoMark${suffix}.png`,
      drawMark(PRIMARY_COLOR),
      88,
      32 * scale,
    ),
    describeSquare(
      `${IOS_ASSETS}/LaunchMark.imageset/light${suffix}.png`,
      drawMark(PRIMARY_COLOR),
      100,
      160 * scale,
    ),
    describeSquare(
      `${IOS_ASSETS}/LaunchMark.imageset/dark${suffix}.png`,
      drawMark(DARK_PRIMARY_COLOR),
      100,
      160 * scale,
    ),
  ],
);

const iosIcons = [
  {
    ...describeSquare(
      `${IOS_ASSETS}/AppIcon.appiconset/light.png`,
      drawAppIcon(),
      120,
      1024,
    ),
    // App Store Connect rejects a default icon that has an alpha channel.
    screenshotOptions: {omitBackground: false},
  },
  describeSquare(
    `${IOS_ASSETS}/AppIcon.appiconset/dark.png`,
    drawMark(DARK_PRIMARY_COLOR),
    120,
    1024,
  ),
  describeSquare(
    `${IOS_ASSETS}/AppIcon.appiconset/tinted.png`,
    `<rect x="-60" y="-60" width="120" height="120"/>${drawMark('#FFF')}`,
    120,
    1024,
  ),
];

// A view of 180 units keeps the mark inside the safe zone of an adaptive icon
// (66 of 108 dp) and of a splash screen icon (192 of 288 dp).
const androidImages = Object.entries(SCALE_BY_DENSITY).flatMap(
  ([density, scale]) => [
    describeSquare(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      drawMark('#FFF'),
      180,
      108 * scale,
    ),
    describeSquare(
      `${ANDROID_RESOURCES}/drawable-${density}/launch_mark.png`,
      drawMark('#FFF'),
      180,
      288 * scale,
    ),
  ],
);

await renderImages([...scaledImages, ...iosIcons, ...androidImages]);
