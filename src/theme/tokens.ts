const light = {
  dark: false,
  background: '#f5f5f5',
  card: '#ffffff',
  dialog: '#ffffff',
  text: '#333333',
  secondText: '#616161',
  line: '#e0e0e0',
  speck: '#c4c4c4',
  accent: '#1976d2',
  onAccent: '#ffffff',
  accentText: '#1565c0',
  danger: '#c62828',
  toast: '#323232',
  onToast: '#ffffff',
  glass: '#fbfdfe',
  glassCurve: '#ecf4f7',
  glassWall: '#dce8ec',
  glassEdge: '#8fa6ae',
  glassShine: '#ffffff',
  shineStrength: 1,
  glassStreak: '#ffffff94',
  jarShadow: '#33414a55',
  lid: ['#b98a5a', '#e3bf92', '#d6ad7c', '#a87a4c'],
  lidEdge: '#87603a',
};

export type Tokens = typeof light;

const dark: Tokens = {
  dark: true,
  background: '#121212',
  card: '#1e1e1e',
  dialog: '#2c2c2c',
  text: '#e0e0e0',
  secondText: '#a0a0a0',
  line: '#383838',
  speck: '#5c5c5c',
  accent: '#1976d2',
  onAccent: '#ffffff',
  accentText: '#90caf9',
  danger: '#ef9a9a',
  toast: '#e0e0e0',
  onToast: '#1e1e1e',
  glass: '#191d20',
  glassCurve: '#232b30',
  glassWall: '#2f3b41',
  glassEdge: '#71868f',
  glassShine: '#c5d8e0',
  shineStrength: 0.4,
  glassStreak: '#e6f3f847',
  jarShadow: '#000000',
  lid: ['#8a653f', '#bd9868', '#ad8657', '#77542f'],
  lidEdge: '#553b20',
};

export const tokensFor = (scheme: string | null | undefined): Tokens =>
  scheme === 'dark' ? dark : light;

/** What a folded note casts on those under it, in light and dark. */
export const PAPER_SHADOW = '#221c1452';

export const TOUCH_TARGET = 44;
/** Keeps lines and sheets phone-sized in a wide window. */
export const WIDEST_CONTENT = 520;

declare module 'styled-components/native' {
  export interface DefaultTheme extends Tokens {}
}
