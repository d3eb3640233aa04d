import { createContext, useContext } from 'react';
import { useColorScheme, type StyleSheet, type TextStyle } from 'react-native';

const lightColors = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceMuted: '#F4F4F4',
  border: '#E5E7EB',
  inputBorder: '#8B929E',
  track: '#D1D5DB',
  textPrimary: '#111111',
  textSecondary: '#5F6673',
  primary: '#D62828',
  onPrimary: '#FFFFFF',
  primarySurface: '#FEE2E2',
  link: '#D62828',
  slotCardAccent: '#FF8A3D',
  success: '#166534',
  successSurface: '#DCFCE7',
  successFill: '#16A34A',
  warning: '#92400E',
  warningSurface: '#FEF3C7',
  warningFill: '#F59E0B',
  danger: '#B91C1C',
  dangerSurface: '#FEE2E2',
  neutral: '#5F6673',
  neutralSurface: '#F4F4F4',
  info: '#1E40AF',
  infoSurface: '#DBEAFE',
  plateSurface: '#FFFFFF',
  plateBand: '#1E40AF',
  plateText: '#111111',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
/** A text colour that has a matching `<tone>Surface` background. */
export type Tone = 'success' | 'warning' | 'danger' | 'neutral' | 'info';

const darkColors: Colors = {
  ...lightColors,
  background: '#0A0A0A',
  surface: '#141414',
  surfaceMuted: '#1F1F1F',
  border: '#2A2A2A',
  track: '#404040',
  textPrimary: '#FFFFFF',
  textSecondary: '#A3A3A3',
  primarySurface: '#3A1414',
  link: '#F87171',
  success: '#4ADE80',
  successSurface: '#0F2E22',
  warning: '#FBBF24',
  warningSurface: '#33260B',
  danger: '#FCA5A5',
  dangerSurface: '#3A1414',
  neutral: '#A3A3A3',
  neutralSurface: '#1F1F1F',
  info: '#93C5FD',
  infoSurface: '#14254A',
};

export const palettes = { light: lightColors, dark: darkColors };
type ThemeName = keyof typeof palettes;

export const textVariants = {
  slotTime: { fontSize: 44, fontWeight: '800', letterSpacing: -1 },
  tabTitle: { fontSize: 30, fontWeight: '700', letterSpacing: -0.4 },
  figure: { fontSize: 26, fontWeight: '800', letterSpacing: -0.4 },
  stackTitle: { fontSize: 22, fontWeight: '700', letterSpacing: -0.2 },
  rowTitle: { fontSize: 18, fontWeight: '700' },
  label: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 15 },
  bodyStrong: { fontSize: 15, fontWeight: '600' },
  caption: { fontSize: 14 },
  captionStrong: { fontSize: 14, fontWeight: '600' },
  badge: { fontSize: 13, fontWeight: '600' },
  tabLabel: { fontSize: 12, fontWeight: '600' },
  overline: { fontSize: 11, fontWeight: '700', letterSpacing: 1.2, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export const radii = { card: 12, slotCard: 20, sheet: 24, full: 999 };
export const sizes = { gutter: 16, control: 52, touchTarget: 48 };
export const shadows = { card: '0 2px 6px rgba(0, 0, 0, 0.04)', floating: '0 6px 16px rgba(0, 0, 0, 0.18)' };

/** The limit on font scaling for text that is already large, or whose container cannot grow. */
export const COMPACT_FONT_SCALE = 1.3;

/** Overrides the phone's colour scheme for a subtree. */
export const ThemeOverride = createContext<ThemeName | null>(null);

export function useThemeName(): ThemeName {
  const override = useContext(ThemeOverride);
  const colorScheme = useColorScheme();
  return override ?? (colorScheme === 'dark' ? 'dark' : 'light');
}

export function useColors(): Colors {
  return palettes[useThemeName()];
}

/** Builds a style sheet once for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = { light: buildStyles(lightColors), dark: buildStyles(darkColors) };
  return function useStyles() {
    return styleSheets[useThemeName()];
  };
}
