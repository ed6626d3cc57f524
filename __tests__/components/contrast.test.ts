import {
  darkTheme,
  lightTheme,
  overlayColors,
  toneColors,
  type ColorName,
} from '../../src/theme/tokens';

/** Relative luminance of a "#RRGGBB" colour, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS: ColorName[][] = [
  ...Object.values(toneColors).flatMap(
    ({foreground, background}): ColorName[][] => [
      [foreground, background],
      [foreground, 'surface'],
      [foreground, 'background'],
      ['text', background],
      ['textSecondary', background],
      ['primary', background],
    ],
  ),
  ['textSecondary', 'surfaceMuted'],
  ['onPrimary', 'primary'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('meets AA text contrast in the %s theme', (_name, {colors}) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([foreground, background]) =>
      getContrastRatio(colors[foreground], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});

it.each([
  ['text', 'background'],
  ['textSecondary', 'background'],
  ['money', 'background'],
  ['text', 'primary'],
  ['onSelected', 'selected'],
] as const)(
  'meets AA for %s on %s over the camera',
  (foreground, background) => {
    expect(
      getContrastRatio(overlayColors[foreground], overlayColors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
