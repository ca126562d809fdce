import type { TextStyle } from 'react-native';

export const FONTS = {
  serif: 'PlayfairDisplay-Bold',
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
} as const;

export const SPACING = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;
export type Spacing = keyof typeof SPACING;

export const RADII = { sm: 8, md: 12, control: 16, field: 20, card: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 250;

const SERIF: TextStyle = { fontFamily: FONTS.serif, fontVariant: ['lining-nums'] };

export const TEXT_VARIANTS = {
  display: { ...SERIF, fontSize: 36, lineHeight: 46 },
  title: { ...SERIF, fontSize: 23, lineHeight: 30 },
  heading: { ...SERIF, fontSize: 20, lineHeight: 26 },
  subheading: { ...SERIF, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** For text and controls over covers, gradients and video, which are dark in both schemes. */
const MEDIA_COLORS = {
  onMedia: '#FFF8EC',
  mediaLine: '#FFF8EC59',
  mediaShade: '#00000040',
  scrim: '#00000080',
  mediaControl: '#00000094',
  mediaBackground: '#0C0A09',
  alert: '#B91C1C',
};

const LIGHT_COLORS = {
  ...MEDIA_COLORS,
  background: '#FAF8F5',
  surface: '#FFFFFF',
  primary: '#3D2817',
  onPrimary: '#FFFFFF',
  text: '#3D2817',
  quiet: '#6B5D4F',
  accent: '#A08968',
  border: '#3D28171A',
  muted: '#E8E4DD',
  input: '#F3F1ED',
  star: '#C2710A',
  want: '#92400E',
  reading: '#1D4ED8',
  success: '#046C4E',
  error: '#B91C1C',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  ...MEDIA_COLORS,
  background: '#1C1917',
  surface: '#292524',
  primary: '#EA9A65',
  onPrimary: '#1C1917',
  text: '#E7E5E4',
  quiet: '#B8B2AE',
  accent: '#A08968',
  border: '#44403C',
  muted: '#44403C',
  input: '#35312E',
  star: '#F59E0B',
  want: '#FBBF24',
  reading: '#93C5FD',
  success: '#34D399',
  error: '#FCA5A5',
};

export interface AppTheme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  shadows: { card?: string; soft?: string };
}

export const THEMES: Record<AppTheme['scheme'], AppTheme> = {
  light: {
    scheme: 'light',
    colors: LIGHT_COLORS,
    shadows: { card: '0 2px 4px #3D28171A', soft: '0 10px 20px #3D28170D' },
  },
  dark: { scheme: 'dark', colors: DARK_COLORS, shadows: {} },
};

const DEEP_COLORS = [
  '#7A4A12',
  '#7F1D2D',
  '#1F4D3F',
  '#4A2C5A',
  '#2B2A4C',
  '#21445B',
  '#8A3B1E',
  '#3F4A1F',
  '#5C2340',
  '#1E4F55',
] as const;

/** A stable colour for a fallback cover, a genre tile or a banner. */
export function pickDeepColor(id: string): string {
  const hash = Array.from(id).reduce(
    (total, character) => (total * 31 + character.charCodeAt(0)) % 9973,
    0,
  );
  return DEEP_COLORS[hash % DEEP_COLORS.length] ?? DEEP_COLORS[0];
}

/** `color`, a six-digit hex value, at 12% opacity. */
export function toTint(color: string): string {
  return `${color}1F`;
}

export function toTransparent(color: string): string {
  return `${color}00`;
}
