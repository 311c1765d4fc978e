import type { Face } from '@pressure-log/core/entries';
import { useColorScheme, type TextStyle } from 'react-native';

const lightColors = {
  background: '#F1F3F1',
  surface: '#FDFDFC',
  /** Controls and tracks on a surface or on the background. */
  fill: '#E4E8E5',
  separator: '#D8DDDA',
  /** Boundaries of controls: 3:1 against `background` and `surface`. */
  outline: '#7C8783',
  text: '#17201D',
  secondaryText: '#525E5A',
  accent: '#0A6657',
  accentFill: '#D9ECE5',
  onAccent: '#FFFFFF',
  /** Falling pressure and cautions. */
  caution: '#8A4A00',
  /** Bars: 3:1 against `surface` and `fill`, too light for text. */
  cautionBar: '#B86F12',
  cautionFill: '#F8E8CF',
  danger: '#A82A24',
  dangerFill: '#F9E1DE',
  scrim: '#00000080',
};
export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  background: '#0B0F0E',
  surface: '#171D1B',
  fill: '#252D2A',
  separator: '#2C3532',
  outline: '#6D7975',
  text: '#DCE3E0',
  secondaryText: '#9BA8A3',
  accent: '#72C7B1',
  accentFill: '#17352E',
  onAccent: '#06211B',
  caution: '#E2AC66',
  cautionBar: '#C9955A',
  cautionFill: '#352814',
  danger: '#EF9890',
  dangerFill: '#3B1D1B',
  scrim: '#000000B3',
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  faceColors: Record<Face, string>;
  /** The eyes and mouth of a face. */
  faceFeatureColor: string;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: lightColors,
  faceColors: { 1: '#E5867F', 2: '#F0B07E', 3: '#E9D590', 4: '#B5D6A5', 5: '#7FC6B0' },
  faceFeatureColor: '#17201D',
};

const DARK_THEME: Theme = {
  isDark: true,
  colors: darkColors,
  faceColors: { 1: '#C4716B', 2: '#C9925F', 3: '#BBA968', 4: '#8DAD7F', 5: '#62A792' },
  faceFeatureColor: '#0B0F0E',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { control: 12, card: 18, round: 999 } as const;
export const MIN_TOUCH_TARGET = 48;
export const MAX_FONT_SCALE = 2;
export const PRESSED_OPACITY = 0.6;

export const typography = {
  display: { fontSize: 40, lineHeight: 46, fontWeight: '600', letterSpacing: -0.8, fontVariant: ['tabular-nums'] },
  largeTitle: { fontSize: 30, lineHeight: 38, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '600', letterSpacing: -0.2 },
  headline: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  footnote: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export type Tone = 'neutral' | 'accent' | 'caution' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'secondaryText', background: 'fill' },
  accent: { foreground: 'accent', background: 'accentFill' },
  caution: { foreground: 'caution', background: 'cautionFill' },
  danger: { foreground: 'danger', background: 'dangerFill' },
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
