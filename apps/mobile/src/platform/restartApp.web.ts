/** From the first screen, since a plain reload would return to the one that failed. */
export const restartApp = (): void => window.location.assign(`${process.env.EXPO_BASE_URL ?? ''}/`);
