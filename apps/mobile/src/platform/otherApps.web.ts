/** In a new tab, which cannot reach this one. expo-linking would replace the app with the page. */
export const openInOtherApp = (link: string): Promise<unknown> =>
  Promise.resolve(window.open(link, '_blank', 'noopener,noreferrer'));

/** Rejects in a browser that has no share sheet. */
export const openShareSheet = async (text: string): Promise<unknown> =>
  navigator.share({ text }).catch((error: unknown) => {
    const isDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissed) throw error;
  });
