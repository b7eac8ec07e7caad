import { randomBytes } from 'node:crypto';
import * as fs from 'node:fs';
import { delimiter, join } from 'node:path';
import { Failure } from './output.mjs';
import { folderUntilExit } from './paths.mjs';
import { tryPort } from './ports.mjs';
import { launch, runQuietly } from './processes.mjs';

const DEBIAN_HOME = '/usr/lib/postgresql';
const THROWAWAY = { fsync: 'off', synchronous_commit: 'off', full_page_writes: 'off' };

function findPrograms() {
  const debianVersions = fs.existsSync(DEBIAN_HOME) ? fs.readdirSync(DEBIAN_HOME) : [];
  const initdb = process.platform === 'win32' ? 'initdb.exe' : 'initdb';
  const folder = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...debianVersions.reverse().map((version) => join(DEBIAN_HOME, version, 'bin')),
  ].find((candidate) => fs.existsSync(join(candidate, initdb)));
  if (folder) return folder;
  throw new Failure('This needs PostgreSQL. Install it, and put its initdb on your PATH.');
}

/** PostgreSQL refuses to run as root, so root runs it as nobody. */
async function unprivilegedOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = async (/** @type {string} */ flag) => Number(await runQuietly('id', [flag, 'nobody']));
  return { uid: await id('-u'), gid: await id('-g') };
}

/**
 * Starts the PostgreSQL cluster in `home`, which is made if it is missing and is kept.
 * @param {string} home
 * @param {Record<string, string>} settings
 */
export async function startCluster(home, settings) {
  const programs = findPrograms();
  const owner = await unprivilegedOwner();
  const [data, passwordFile] = [join(home, 'data'), join(home, 'password')];

  if (!fs.existsSync(data)) {
    fs.mkdirSync(home, { recursive: true, mode: 0o700 });
    fs.writeFileSync(passwordFile, randomBytes(16).toString('hex'));
    if (owner) for (const path of [home, passwordFile]) fs.chownSync(path, owner.uid, owner.gid);
    const access = ['--username=postgres', '--auth=password', `--pwfile=${passwordFile}`];
    const locale = process.platform === 'linux' ? 'C.UTF-8' : 'en_US.UTF-8';
    const args = [data, ...access, '--encoding=UTF8', `--locale=${locale}`, '--no-sync'];
    await runQuietly(join(programs, 'initdb'), args, { ...owner, cwd: home });
  }

  const port = settings.port ?? (await tryPort(0, '127.0.0.1'));
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 300,
    ...settings,
  }).map(([name, value]) => `--${name}=${value}`);

  let log = '';
  let markReady = () => {};
  const ready = new Promise((resolve) => (markReady = () => resolve('ready')));
  const server = launch(join(programs, 'postgres'), ['-D', data, ...flags], {
    ...owner,
    cwd: home,
    // SIGINT is its fast shutdown; SIGTERM would wait for every client to leave.
    stopSignal: 'SIGINT',
    onOutput(text) {
      log = log.slice(-2000) + text;
      if (log.includes('ready to accept connections')) markReady();
    },
  });
  if ((await Promise.race([ready, server.exitCode])) !== 'ready') {
    throw new Failure(`PostgreSQL did not start:\n${log}`);
  }
  const password = fs.readFileSync(passwordFile, 'utf8');
  return { ...server, url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres` };
}

/**
 * Runs `work` beside the cluster in `home`.
 * @template T
 * @param {string} home
 * @param {Record<string, string>} settings
 * @param {(url: string) => Promise<T>} work
 */
export async function withCluster(home, settings, work) {
  const { url, stop } = await startCluster(home, settings);
  try {
    return await work(url);
  } finally {
    await stop();
  }
}

/**
 * Runs `work` beside an empty PostgreSQL on loopback, which is deleted afterwards.
 * @template T
 * @param {(url: string) => Promise<T>} work
 */
export function withPostgres(work) {
  return withCluster(folderUntilExit('postgres'), THROWAWAY, work);
}
