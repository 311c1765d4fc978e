import type { TextStyle } from './typesetter';

/** Every distinction also holds in a greyscale print. */
export const COLORS = {
  text: '#17201D',
  secondaryText: '#525E5A',
  accent: '#0A6657',
  separator: '#D8DDDA',
  headerFill: '#F1F3F1',
  dropDayFill: '#F8E8CF',
  unwell: '#A82A24',
  paper: '#FFFFFF',
};

export const TEXT_STYLES = {
  title: { size: 19, weight: 'bold', color: COLORS.text },
  subtitle: { size: 11, weight: 'regular', color: COLORS.secondaryText },
  heading: { size: 12, weight: 'bold', color: COLORS.accent },
  figure: { size: 14, weight: 'bold', color: COLORS.text },
  body: { size: 9.5, weight: 'regular', color: COLORS.text },
  strongBody: { size: 9.5, weight: 'bold', color: COLORS.text },
  cell: { size: 8.5, weight: 'regular', color: COLORS.text },
  strongCell: { size: 8.5, weight: 'bold', color: COLORS.text },
  unwellCell: { size: 8.5, weight: 'bold', color: COLORS.unwell },
  caption: { size: 8, weight: 'regular', color: COLORS.secondaryText },
} satisfies Record<string, TextStyle>;

export function getLineHeight({ size }: TextStyle): number {
  return size * 1.4;
}
