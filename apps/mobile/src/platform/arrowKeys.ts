/** A phone is swiped instead. */
export const onArrowKey =
  (_listener: (step: 1 | -1) => void): (() => void) =>
  () =>
    undefined;
