const accents = {
  blue: '#2563EB',
  green: '#10B981',
  amber: '#F59E0B',
  red: '#EF4444',
  /** Text on solid blue. */
  onBlue: '#FFFFFF',
  onBlueMuted: '#EFF6FF',
  /** A badge or track on solid blue. It darkens, so white text on it keeps its contrast. */
  blueWell: '#1D4ED8',
  /** Text on solid green or amber. */
  onBright: '#0F172A',
  scrim: 'rgba(2, 6, 23, 0.6)',
};

// The accents fail contrast as text, so text has shades of its own.
const light = {
  ...accents,
  scheme: 'light' as 'light' | 'dark',
  page: '#F8FAFC',
  card: '#FFFFFF',
  fill: '#F1F5F9',
  border: '#E2E8F0',
  text: '#0F172A',
  muted: '#5B6B82',
  blueText: '#2159D8',
  greenText: '#047857',
  amberText: '#B45309',
  redText: '#C81E1E',
  blueTint: '#E9EFFD',
  greenTint: '#E7F8F2',
  amberTint: '#FEF5E7',
  redTint: '#FDECEC',
};

export type Palette = typeof light;
export type Accent = 'blue' | 'green' | 'amber' | 'red';

const dark: Palette = {
  ...accents,
  scheme: 'dark',
  page: '#0F172A',
  card: '#1E293B',
  fill: '#334155',
  border: '#334155',
  text: '#F8FAFC',
  muted: '#A3B1C4',
  blueText: '#7DB4FB',
  greenText: '#34D399',
  amberText: '#FBBF24',
  redText: '#FA9494',
  blueTint: '#1F335C',
  greenTint: '#1C3E45',
  amberTint: '#3C3934',
  redTint: '#3B2D3C',
};

export const PALETTES = { light, dark };
