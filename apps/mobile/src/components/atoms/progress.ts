export type ProgressProps = { value: number; max: number; label: string };

/** What a screen reader is told about any of the progress shapes. */
export const progressRole = ({ value, max, label }: ProgressProps) =>
  ({
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    // Android takes whole numbers only.
    'aria-valuenow': Math.round(fractionOf(value, max) * 100),
  }) as const;

export const fractionOf = (value: number, max: number) =>
  max > 0 ? Math.min(Math.max(value / max, 0), 1) : 0;
