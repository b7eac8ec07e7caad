const FIRST_MS = 500;
const LONGEST_MS = 15_000;

/** The wait after a run of failures. Jitter keeps phones from all returning in the same instant. */
export const backoffMs = (failures: number): number => {
  const ceiling = Math.min(FIRST_MS * 2 ** (failures - 1), LONGEST_MS);
  return ceiling * (0.5 + Math.random() / 2);
};
