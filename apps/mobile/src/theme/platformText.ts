/** Android applies the user's text size itself. */
export const textScale: number = 1;

/** Android finds its own font for the scripts that Inter lacks. */
export const fontStack = (family: string) => family;
