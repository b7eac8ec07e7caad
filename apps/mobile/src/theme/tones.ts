import type { Palette } from './palettes';

/** What a tinted part, such as a badge or a callout, says about its content. */
export type Tone = 'neutral' | 'accent' | 'good' | 'warning' | 'danger';

/** The colour of text or an icon. */
export type InkTone = Tone | 'primary' | 'secondary' | 'tertiary' | 'onAccent';

export const inksOf = (colors: Palette): Record<InkTone, string> => ({
  primary: colors.text,
  secondary: colors.textSecondary,
  tertiary: colors.textTertiary,
  onAccent: colors.onAccent,
  neutral: colors.textSecondary,
  accent: colors.accent,
  good: colors.good,
  warning: colors.warning,
  danger: colors.danger,
});

export const tintsOf = (colors: Palette): Record<Tone, string> => ({
  neutral: colors.muted,
  accent: colors.accentTint,
  good: colors.goodTint,
  warning: colors.warningTint,
  danger: colors.dangerTint,
});
