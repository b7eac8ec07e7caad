import type { LocalFile } from './localFile';

declare global {
  interface FormData {
    /** React Native reads the file itself, from its `uri`. */
    append(name: string, file: LocalFile): void;
  }
}

export const appendFile = (form: FormData, field: string, file: LocalFile): Promise<void> => {
  form.append(field, { uri: file.uri, name: file.name, type: file.type });
  return Promise.resolve();
};
