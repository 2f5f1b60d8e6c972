import type {TextStyle} from 'react-native';

export const colors = {
  background: '#000009',
  playerBackground: '#000000',
  card: 'rgba(255, 255, 255, 0.05)',
  /** `card` over `background`, for a card that slides over other content. */
  opaqueCard: '#0D0D15',
  control: 'rgba(255, 255, 255, 0.09)',
  selected: 'rgba(255, 255, 255, 0.2)',
  sheet: '#15141C',
  toast: '#24222E',
  border: 'rgba(255, 255, 255, 0.1)',
  fadedBorder: 'rgba(255, 255, 255, 0.03)',
  divider: 'rgba(255, 255, 255, 0.06)',
  watermark: 'rgba(255, 255, 255, 0.16)',
  accent: '#AA4EFF',
  accentStrong: '#9333EA',
  accentSurface: 'rgba(170, 78, 255, 0.2)',
  successSurface: 'rgba(79, 216, 175, 0.14)',
  warningSurface: 'rgba(255, 181, 71, 0.13)',
  errorSurface: 'rgba(255, 94, 135, 0.16)',
  subtitleYellow: '#FFE14D',
  subtitleBox: 'rgba(30, 29, 36, 0.9)',
};

export const textColors = {
  primary: '#FFFFFF',
  secondary: 'rgba(255, 255, 255, 0.68)',
  tertiary: 'rgba(255, 255, 255, 0.52)',
  inverse: '#000009',
  link: '#CDA0FF',
  success: '#4FD8AF',
  warning: '#FFB547',
  error: '#FF5E87',
};
export type TextColor = keyof typeof textColors;

export type GradientColors = readonly string[];

export const gradients = {
  brand: ['#AA4EFF', '#FF5E87'],
  /** Darker than `brand`, so that a white label on it has a contrast of 4.6. */
  action: ['#9333EA', '#E11D62'],
  continueWatching: ['#35175F', '#0E0A1E'],
  filmStill: ['#284B6E', '#5A3A62', '#A8603A'],
} as const;

export const coverTints = [
  ['#5B2A9E', '#1B0F33'],
  ['#9E2A52', '#2E0D1B'],
  ['#1F5C99', '#0B1A30'],
  ['#17756B', '#07231F'],
  ['#94591A', '#2B1808'],
  ['#3B3BA6', '#10102F'],
] as const;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {cover: 12, card: 20, sheet: 28, pill: 999};

export const sizes = {
  touchTarget: 44,
  primaryButton: 52,
  searchField: 56,
  tabBar: 68,
  maxContentWidth: 640,
  /** Below this window height, screens and sheets drop their decoration. */
  shortWindowHeight: 480,
};

export const TRANSITION_MS = 200;

/** The limit on system text scaling for labels inside controls of a fixed size. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

/** Each weight is its own family, named as its file is, so that both platforms find it. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
};

export const typography = {
  display: {fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6},
  headline: {fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5},
  title: {fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24},
  subtitle: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  bodyStrong: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21},
  label: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 20},
  detail: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
  captionStrong: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
  time: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, fontVariant: ['tabular-nums']},
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
