export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { sm: 8, md: 12, lg: 16, xl: 22, round: 999 };

export const sizes = {
  /** The least that a finger is given. */
  touch: 48,
  pill: 36,
  header: 64,
  /** The app's width in a wide window. */
  column: 560,
};

export const durations = { quick: 140, enter: 220, pulse: 900 };

export type Space = keyof typeof space;
