/** A browser's Back belongs to its history. */
export const useAndroidBack = () => undefined;
