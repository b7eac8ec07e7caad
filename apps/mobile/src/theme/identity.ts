/** Grounds for white initials. */
export const identityColors = [
  '#0e7490',
  '#7c3aed',
  '#b45309',
  '#be185d',
  '#1d4ed8',
  '#15803d',
  '#475569',
  '#a21caf',
  '#0f766e',
  '#c2410c',
  '#4f46e5',
] as const;

/** A name keeps its colour on every screen and device. */
export const identityColorOf = (name: string): string => {
  const hash = Array.from(name).reduce(
    (sum, char) => (sum * 31 + (char.codePointAt(0) ?? 0)) >>> 0,
    0,
  );
  return identityColors[hash % identityColors.length] ?? identityColors[0];
};
