import { launchMetro, metroPort } from '../lib/expo.mjs';
import { install } from '../lib/install.mjs';
import { freeAddress } from '../lib/server.mjs';
import { serveAndWatch } from '../lib/watch.mjs';

export const runsUntilStopped = true;

/** The server restarts on a change, and the app refreshes in the browser. */
export async function main() {
  const address = await freeAddress();
  await install();
  const port = await metroPort();
  return Promise.race([
    serveAndWatch({ ...address, METRO_ORIGIN: `http://localhost:${port}` }),
    launchMetro(['--localhost', '--port', port], {
      EXPO_PUBLIC_SERVER_URL: `http://localhost:${address.PORT}`,
    }).exitCode,
  ]);
}
