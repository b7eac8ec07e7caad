import { setTimeout as sleep } from 'node:timers/promises';
import { buildPackages, SERVER_PACKAGES } from './build.mjs';
import { fingerprint } from './freshness.mjs';
import { launchServer } from './server.mjs';

const POLL_MS = 500;
const SOURCES = SERVER_PACKAGES.map((folder) => `${folder}/src`);

/**
 * Runs the server, and starts it again whenever its source changes. It compares content, which
 * works alike on every system, in containers and with every editor's way of saving.
 * @param {NodeJS.ProcessEnv} env
 * @returns {Promise<never>}
 */
export async function serveAndWatch(env) {
  let server;
  let built;
  for (;;) {
    try {
      const current = fingerprint(SOURCES);
      if (current !== built) {
        built = current;
        await buildPackages(SERVER_PACKAGES);
        await server?.stop();
        server = launchServer({ NODE_OPTIONS: '--enable-source-maps', ...process.env, ...env });
      }
    } catch (error) {
      console.error(error instanceof Error ? error.message : error);
      console.error('Waiting for the next change.');
    }
    await sleep(POLL_MS);
  }
}
