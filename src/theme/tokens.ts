const lightColors = {
  background: '#F4F5F7',
  surface: '#FFFFFF',
  /** Tracks, skeletons and disabled controls. */
  surfaceMuted: '#E4E7EC',
  text: '#14181F',
  textSecondary: '#5B6472',
  primary: '#1565D8',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6EFFC',
  success: '#17753D',
  successContainer: '#E3F5EA',
  warning: '#8F5200',
  warningContainer: '#FFF1DB',
  /** Warning as a chart or progress fill; too light for text. */
  warningFill: '#E8920C',
  error: '#C62828',
  errorContainer: '#FDE8E7',
  neutralContainer: '#E8EBEF',
  divider: '#E4E7EC',
  /** Border of a text field. */
  fieldBorder: '#D5D9E0',
  /** Border of an unchecked checkbox or switch, at 3:1 against the surface. */
  outline: '#868F9C',
  inverseSurface: '#232831',
  onInverseSurface: '#F3F5F8',
  inversePrimary: '#8FBFFF',
  scrim: 'rgba(10, 13, 18, 0.5)',
  shadow: 'rgba(20, 24, 31, 0.07)',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#111317',
  surface: '#1C1F25',
  surfaceMuted: '#2B3038',
  text: '#F3F5F8',
  textSecondary: '#A3ABB8',
  primary: '#74AEFF',
  onPrimary: '#06204A',
  primaryContainer: '#172A47',
  success: '#5FD38D',
  successContainer: '#15301F',
  warning: '#FFBF66',
  warningContainer: '#382810',
  warningFill: '#FFBF66',
  error: '#FF8A80',
  errorContainer: '#3D1A18',
  neutralContainer: '#2B3038',
  divider: '#2B3038',
  fieldBorder: '#3A404B',
  outline: '#778090',
  inverseSurface: '#E4E7EC',
  onInverseSurface: '#14181F',
  inversePrimary: '#1256B8',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.3)',
  transparent: 'transparent',
};

export type Theme = {isDark: boolean; colors: Colors};

export const lightTheme: Theme = {isDark: false, colors: lightColors};
export const darkTheme: Theme = {isDark: true, colors: darkColors};

/** Colours over a camera preview or a full-screen photo, in both themes. */
export const overlayColors = {
  background: '#0B0C0E',
  control: 'rgba(43, 48, 56, 0.85)',
  text: '#FFFFFF',
  textSecondary: '#D5D9E0',
  selected: '#FFFFFF',
  onSelected: '#14181F',
  money: '#5FD38D',
  primary: '#1565D8',
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {sm: 6, md: 12, lg: 20, pill: 999};

export const sizes = {touchTarget: 44, button: 52, header: 52};

/** Width divided by height of a standard trading card. */
export const CARD_ASPECT_RATIO = 5 / 7;

export const typography = {
  display: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  title: {fontSize: 21, lineHeight: 27, fontWeight: '700'},
  heading: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  body: {fontSize: 15, lineHeight: 21, fontWeight: '400'},
  bodyStrong: {fontSize: 15, lineHeight: 21, fontWeight: '500'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '500'},
  footnote: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
  footnoteStrong: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
} as const;

export type TextVariant = keyof typeof typography;

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export const toneColors: Record<
  Tone,
  {foreground: ColorName; background: ColorName}
> = {
  neutral: {foreground: 'textSecondary', background: 'neutralContainer'},
  primary: {foreground: 'primary', background: 'primaryContainer'},
  success: {foreground: 'success', background: 'successContainer'},
  warning: {foreground: 'warning', background: 'warningContainer'},
  error: {foreground: 'error', background: 'errorContainer'},
};
