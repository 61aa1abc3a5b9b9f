import type { TextStyle } from 'react-native';

type Gradient = readonly [string, string, string];

const GRADIENT_CONTENT_COLORS = {
  onGradient: '#FFFFFF',
  onGradientVariant: '#DFE0FF',
  gradientOutline: '#FFFFFF33',
};

const LIGHT_COLORS = {
  ...GRADIENT_CONTENT_COLORS,
  background: '#F5F6FB',
  surface: '#FFFFFF',
  surfaceVariant: '#ECEEF6',
  outline: '#8A91A8',
  outlineVariant: '#E6E8F1',
  onSurface: '#12152B',
  onSurfaceVariant: '#5D647D',
  primary: '#4B45D6',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EBEAFD',
  success: '#06774F',
  successContainer: '#DFF5EA',
  warning: '#935500',
  warningContainer: '#FDF0D5',
  error: '#C2293D',
  errorContainer: '#FDE8EA',
  chartSecondary: '#C7C5F5',
  chartNeutral: '#A9AFC4',
  backdrop: '#0B112499',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  gradients: Record<'summary' | 'negative', Gradient>;
  /** CSS `box-shadow` values. */
  shadows: Record<'card' | 'summary' | 'floating', string>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  gradients: {
    summary: ['#25227A', '#4B45D6', '#2558CC'],
    negative: ['#650F24', '#A81F38', '#9C2A2A'],
  },
  shadows: {
    card: '0 2px 8px #12152B0A',
    summary: '0 8px 20px #25227A33',
    floating: '0 8px 24px #12152B33',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...GRADIENT_CONTENT_COLORS,
    background: '#0B1124',
    surface: '#151D38',
    surfaceVariant: '#1E2848',
    outline: '#66729A',
    outlineVariant: '#232E52',
    onSurface: '#F2F4FC',
    onSurfaceVariant: '#9BA5C4',
    primary: '#9D9BFF',
    onPrimary: '#14124A',
    primaryContainer: '#262A5E',
    success: '#4FD9A0',
    successContainer: '#12382F',
    warning: '#F7BD5A',
    warningContainer: '#3B2F1B',
    error: '#FF8B97',
    errorContainer: '#43202F',
    chartSecondary: '#484C94',
    chartNeutral: '#A9AFC4',
    backdrop: '#000000A6',
  },
  gradients: {
    summary: ['#1D1D5C', '#3431A3', '#214EA8'],
    negative: ['#4A0D1E', '#861A30', '#7D2424'],
  },
  shadows: {
    card: '0 2px 8px #0000001A',
    summary: '0 8px 20px #00000033',
    floating: '0 8px 24px #00000080',
  },
};

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = {
  badge: 12,
  button: 16,
  card: 20,
  summary: 24,
  sheet: 28,
  pill: 999,
} as const;

export const SIZES = { touchTarget: 44, button: 52 } as const;

/** Android ignores `fontWeight` for a bundled font, so each weight is its own family. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

const { regular, semibold, bold, extraBold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: extraBold, fontSize: 40, lineHeight: 46, letterSpacing: -1.2 },
  largeTitle: { fontFamily: extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  title: { fontFamily: extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  amount: {
    fontFamily: semibold,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.2,
    fontVariant: ['tabular-nums'],
  },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: semibold, fontSize: 11, lineHeight: 16 },
  axis: { fontFamily: regular, fontSize: 11, lineHeight: 16 },
  label: {
    fontFamily: semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/** Limits on the phone's text size setting. `compact` is for text in a slot of fixed width. */
export const MAX_FONT_SCALES = { text: 1.6, control: 1.3, compact: 1.15 } as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Pairs of a content colour and the container that it is legible on. */
export const TONES = {
  primary: { content: 'primary', container: 'primaryContainer' },
  success: { content: 'success', container: 'successContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
  neutral: { content: 'onSurfaceVariant', container: 'surfaceVariant' },
} satisfies Record<string, { content: ColorName; container: ColorName }>;

export type Tone = keyof typeof TONES;
