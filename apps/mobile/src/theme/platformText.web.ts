const USUAL_ROOT_SIZE = 16;

/** The browser's text size setting, which sizes given in pixels would ignore. */
export const textScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE;

/** Left alone, a browser draws the scripts that Inter lacks in a serif. */
export const fontStack = (family: string) => `${family}, system-ui, sans-serif`;
