import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Android's share sheet can save it, or send it to the computer where it is needed. */
export const saveTextFile = async (name: string, mimeType: string, text: string): Promise<void> => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
};
