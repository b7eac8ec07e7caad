const light = {
  accent: '#3b5be8',
  accentTint: '#eef1fe',
  onAccent: '#ffffff',
  page: '#ffffff',
  card: '#ffffff',
  raised: '#ffffff',
  muted: '#f6f7f9',
  line: '#e6e8ee',
  text: '#10141b',
  textSecondary: '#565f6e',
  textTertiary: '#646d7c',
  good: '#0b7a4f',
  goodTint: '#e3f5ec',
  warning: '#935700',
  warningTint: '#fff3dc',
  danger: '#c42b2b',
  dangerTint: '#fdecec',
  pictureEdge: 'rgba(16, 20, 27, 0.1)',
  scrim: 'rgba(14, 17, 22, 0.5)',
};

export type Palette = typeof light;

const dark: Palette = {
  accent: '#8ea2ff',
  accentTint: '#1d2547',
  onAccent: '#0e1116',
  page: '#0e1116',
  card: '#161a21',
  raised: '#2a303b',
  muted: '#1d222b',
  line: '#2a303b',
  text: '#f2f4f8',
  textSecondary: '#a9b1bf',
  textTertiary: '#8f98a8',
  good: '#57d19b',
  goodTint: '#12301f',
  warning: '#f5bd5c',
  warningTint: '#382a10',
  danger: '#ff8b8b',
  dangerTint: '#3b1a1c',
  pictureEdge: 'rgba(242, 244, 248, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.66)',
};

export const palettes = { light, dark };

/** The same in both themes. */
export const fixedColors = { brand: light.accent, white: '#ffffff' };
