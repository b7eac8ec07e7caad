import { appendFile } from '@/platform/appendFile';
import type { LocalFile } from '@/platform/localFile';

export const toMultipart = async (
  texts: object,
  fileField: string,
  files: readonly LocalFile[],
): Promise<FormData> => {
  const form = new FormData();
  // Texts go first, so that the server can spot a repeat before it takes in the images.
  for (const [name, value] of Object.entries(texts)) {
    if (value !== undefined && value !== null) form.append(name, String(value));
  }
  for (const file of files) await appendFile(form, fileField, file);
  return form;
};
