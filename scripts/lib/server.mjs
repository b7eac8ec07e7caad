import { Failure } from './output.mjs';
import { inRoot } from './paths.mjs';
import { tryPort } from './ports.mjs';
import { launch } from './processes.mjs';

/**
 * The address that the settings ask for, tried now so that nobody waits for a build to learn that
 * it is taken.
 */
export async function freeAddress(defaultHost = '127.0.0.1') {
  const PORT = process.env.PORT?.trim() || '3000';
  const HOST = process.env.HOST?.trim() || defaultHost;
  await tryPort(Number(PORT), HOST).catch((/** @type {NodeJS.ErrnoException} */ error) => {
    /** @type {Record<string, string>} */
    const causes = {
      EADDRINUSE: `Port ${PORT} is in use. Stop what is using it, or set PORT to another.`,
      EACCES: `This user may not open port ${PORT}. Set PORT to another.`,
      ERR_SOCKET_BAD_PORT: `PORT must be a whole number up to 65535, and it is "${PORT}".`,
    };
    throw new Failure(
      causes[String(error.code)] ?? `HOST must be an address of this machine, and it is "${HOST}".`,
    );
  });
  return { PORT, HOST };
}

/**
 * Starts the development server. It stops when its channel to us closes, so it cannot be orphaned.
 * @param {NodeJS.ProcessEnv} env
 */
export function launchServer(env) {
  console.log('Starting the server…');
  return launch(process.execPath, [inRoot('dev/dist/main.js')], {
    env,
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
}
