import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { buildPackages, SERVER_PACKAGES } from '../../../../scripts/lib/build.mjs';
import { inRoot } from '../../../../scripts/lib/paths.mjs';

/** Starts the in-memory server that all test files share, and points the app at it. */
export default async function startServer() {
  await buildPackages(SERVER_PACKAGES);
  const server = spawn(process.execPath, [inRoot('test/support/serve.mjs')], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  globalThis.inMemoryServer = server;
  process.env.EXPO_PUBLIC_SERVER_URL = await new Promise((resolve, reject) => {
    createInterface(server.stdout).once('line', resolve);
    server.once('exit', () => reject(new Error('The in-memory server did not start.')));
  });
}
