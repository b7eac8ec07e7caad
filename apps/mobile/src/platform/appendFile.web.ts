import type { LocalFile } from './localFile';

export const appendFile = async (form: FormData, field: string, file: LocalFile): Promise<void> => {
  const contents = await fetch(file.uri);
  form.append(field, await contents.blob(), file.name);
};
