export const saveTextFile = (name: string, mimeType: string, text: string): Promise<void> => {
  const href = `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
  Object.assign(document.createElement('a'), { href, download: name }).click();
  return Promise.resolve();
};
