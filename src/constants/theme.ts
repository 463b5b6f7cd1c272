import type { Theme as NavigationTheme } from '@react-navigation/native';
import type { TextStyle } from 'react-native';
import { DefaultTheme } from 'react-native-paper';
import { palette } from './palette';

/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` ranges from 0 to 1. */
function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return hexColor + alpha.padStart(2, '0');
}

export const colors = {
  page: palette.black,
  tabBar: '#111111',
  surfaceQuiet: '#191919',
  surface: '#222222',
  surfaceRaised: '#2C2C2C',
  backdrop: applyOpacity('#000000', 0.72),
  transparent: 'transparent',

  divider: applyOpacity(palette.white, 0.12),
  border: applyOpacity(palette.white, 0.2),
  borderInput: applyOpacity(palette.white, 0.4),
  borderAccent: applyOpacity(palette.gold, 0.4),

  accent: palette.gold,
  accentFaint: applyOpacity(palette.gold, 0.08),
  accentTint: applyOpacity(palette.gold, 0.18),

  text: palette.white,
  textSecondary: applyOpacity(palette.white, 0.7),
  textMuted: applyOpacity(palette.white, 0.55),
  onAccent: palette.black,

  success: '#10B981',
  warning: '#F59E0B',
  danger: '#F87171',
  info: '#60A5FA',
  women: '#C4B5FD',
} as const;

export const heroGradient = [palette.bronze, '#1C180D', colors.tabBar] as const;

function createTone(color: string, tintOpacity = 0.15) {
  return { color, tint: applyOpacity(color, tintOpacity), border: applyOpacity(color, 0.4) };
}

/** Each tone has a foreground colour, a background tint and a border. */
export const tones = {
  neutral: {
    color: colors.textSecondary,
    tint: applyOpacity(palette.white, 0.08),
    border: colors.border,
  },
  accent: createTone(colors.accent, 0.18),
  success: createTone(colors.success),
  warning: createTone(colors.warning),
  danger: createTone(colors.danger),
  info: createTone(colors.info),
  women: createTone(colors.women),
};
export type Tone = keyof typeof tones;

export const textColors = {
  primary: colors.text,
  secondary: colors.textSecondary,
  muted: colors.textMuted,
  onAccent: colors.onAccent,
  neutral: colors.textSecondary,
  accent: colors.accent,
  success: colors.success,
  warning: colors.warning,
  danger: colors.danger,
  info: colors.info,
  women: colors.women,
};
export type TextTone = keyof typeof textColors;

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radii = { chip: 8, input: 12, button: 14, card: 18, dialog: 22, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 50,
  header: 60,
  /** Maximum width of the app in a wide window. */
  column: 520,
} as const;

export const opacities = { pressed: 0.8, disabled: 0.45 } as const;

export const shadows = {
  glow: `0 4px 14px ${applyOpacity(palette.gold, 0.22)}`,
  overlay: `0 8px 24px ${applyOpacity('#000000', 0.6)}`,
} as const;

export const motion = { pressedScale: 0.98, enterMs: 200, pulseMs: 800, toastMs: 4000 } as const;

/** Each weight is a separate family: Android ignores a loaded font when `fontWeight` is set. */
export const fontFamilies = { regular: 'Inter-Regular', bold: 'Inter-Bold' } as const;

const { regular, bold } = fontFamilies;

export const typography = {
  display: { fontFamily: bold, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  section: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.25 },
  subtitle: { fontFamily: bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22, letterSpacing: -0.1 },
  bodyStrong: { fontFamily: bold, fontSize: 15, lineHeight: 22, letterSpacing: -0.1 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: regular, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  // No lineHeight: it shifts the baseline of a single-line TextInput on iOS.
  input: { fontFamily: regular, fontSize: 16 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** For Paper's Modal and Switch. Importing MD3DarkTheme would bundle the whole library. */
export const paperTheme: typeof DefaultTheme = {
  ...DefaultTheme,
  dark: true,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    surface: colors.surface,
    backdrop: colors.backdrop,
    elevation: { ...DefaultTheme.colors.elevation, level1: colors.surfaceQuiet },
  },
};

export const navigationTheme: NavigationTheme = {
  dark: true,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.tabBar,
    text: colors.text,
    border: colors.divider,
    notification: colors.accent,
  },
  fonts: {
    regular: { fontFamily: regular, fontWeight: 'normal' },
    medium: { fontFamily: bold, fontWeight: 'normal' },
    bold: { fontFamily: bold, fontWeight: 'normal' },
    heavy: { fontFamily: bold, fontWeight: 'normal' },
  },
};
