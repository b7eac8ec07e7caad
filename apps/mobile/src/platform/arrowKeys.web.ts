const STEPS: Record<string, 1 | -1> = { ArrowRight: 1, ArrowLeft: -1 };

/** Leaves alone the browser's own shortcuts, and keys that are pressed in a sheet. */
export const onArrowKey = (listener: (step: 1 | -1) => void): (() => void) => {
  const handle = ({ key, altKey, metaKey, target }: KeyboardEvent) => {
    const isInSheet = target instanceof Element && target.closest('[aria-modal]') !== null;
    if (STEPS[key] && !altKey && !metaKey && !isInSheet) listener(STEPS[key]);
  };
  window.addEventListener('keydown', handle);
  return () => window.removeEventListener('keydown', handle);
};
