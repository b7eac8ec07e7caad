import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** A real PNG, as both the picker and an upload describe one. */
export const picture = (file = 'favicon.png') => ({
  uri: pathToFileURL(join(__dirname, '../../assets', file)).href,
  name: file,
  type: 'image/png',
  mimeType: 'image/png',
  width: 48,
  height: 48,
  fileSize: 2000,
});
