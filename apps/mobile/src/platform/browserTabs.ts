type Stop = () => void;

// A phone runs one copy of the app, and has no tab to close.
const nothingToStop: Stop = () => undefined;

export const onWriteInOtherTab: (keyPrefix: string, listener: () => void) => Stop = () =>
  nothingToStop;

export const askBeforeTabCloses: () => Stop = () => nothingToStop;
