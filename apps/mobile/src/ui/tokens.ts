const light = {
  background: '#FAF8F4',
  card: '#FFFFFF',
  line: '#E7E2D8',
  ink: '#1B1A17',
  muted: '#6B675F',
  accent: '#0B6E66',
  tint: '#E1F0ED',
  onAccent: '#FFFFFF',
  /** The second series of a chart. */
  amber: '#C8772E',
  /** The third. */
  violet: '#6C63B5',
  warning: '#6E4A00',
  warningTint: '#FBF0D9',
  danger: '#B3261E',
  dangerTint: '#FBE9E6',
  skeleton: '#EEEAE1',
  land: '#EFECE4',
  water: '#CFE3E3',
  border: '#CFC8B9',
  scrim: 'rgba(20, 19, 16, 0.4)',
  onPhoto: '#FFFFFF',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#131412',
  card: '#1E201D',
  line: '#30322E',
  ink: '#F1EFE9',
  muted: '#A3A097',
  accent: '#5FD0C2',
  tint: '#173330',
  onAccent: '#0B1F1C',
  amber: '#E5A15C',
  violet: '#A9A1F0',
  warning: '#F0CE8A',
  warningTint: '#332A14',
  danger: '#F5A099',
  dangerTint: '#3A1E1B',
  skeleton: '#262824',
  land: '#292B27',
  water: '#142322',
  border: '#484B44',
  scrim: 'rgba(0, 0, 0, 0.55)',
  onPhoto: '#FFFFFF',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 } as const;
export const radius = { sm: 10, md: 14, lg: 20, xl: 24, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const touchTarget = 44;

/** Keeps lines readable on a tablet or in a desktop browser. */
export const column = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;
