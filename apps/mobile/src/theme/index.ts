export { icons, type Glyph } from './icons';
export { identityColorOf } from './identity';
export { animations, useReducedMotion } from './motion';
export { fixedColors } from './palettes';
export { AlwaysDark, makeStyles, useTheme, type Theme } from './theme';
export { durations, radius, sizes, space, type Space } from './tokens';
export type { InkTone, Tone } from './tones';
export {
  cappedTypography,
  fontFiles,
  TEXT_SCALE_CAP,
  typography,
  useLargeText,
  weights,
  type TextVariant,
  type Weight,
} from './typography';
