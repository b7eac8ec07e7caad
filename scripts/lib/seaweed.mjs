import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Failure } from './output.mjs';
import { folderUntilExit } from './paths.mjs';
import { tryPort } from './ports.mjs';
import { launch, runQuietly } from './processes.mjs';

const freePorts = () => Promise.all([tryPort(0, '127.0.0.1'), tryPort(0, '127.0.0.1')]);

/** Starts an empty SeaweedFS on loopback, which lasts as long as this command. */
export async function startSeaweed() {
  await runQuietly('weed', ['version']).catch(() => {
    throw new Failure('This needs SeaweedFS. Install it, and put its weed on your PATH.');
  });
  const home = folderUntilExit('seaweed');
  const keys = { accessKey: 'turnabout', secretKey: randomBytes(16).toString('hex') };
  const identity = {
    name: 'turnabout',
    credentials: [keys],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(join(home, 's3.json'), JSON.stringify({ identities: [identity] }));

  const [master, volume, filer, s3] = await Promise.all([
    freePorts(),
    freePorts(),
    freePorts(),
    freePorts(),
  ]);
  const flags = [
    ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-s3.ip.bind=127.0.0.1', '-master.telemetry=false'],
    ...['-dir=.', '-s3', '-s3.config=s3.json', '-s3.port.iceberg=0', '-master.peers=none'],
    ...['-master.volumeSizeLimitMB=64', '-volume.max=500', '-volume.preStopSeconds=0'],
    ...Object.entries({ master, volume, filer, s3 }).flatMap(([part, [http, grpc]]) => [
      `-${part}.port=${http}`,
      `-${part}.port.grpc=${grpc}`,
    ]),
  ];
  let log = '';
  const server = launch('weed', ['server', ...flags], {
    cwd: home,
    stopSignal: 'SIGKILL',
    onOutput: (text) => (log = log.slice(-2000) + text),
  });

  const url = `http://127.0.0.1:${s3[0]}`;
  for (let tries = 0; !(await fetch(`${url}/healthz`).catch(() => undefined))?.ok; tries += 1) {
    if (server.child.exitCode !== null || tries === 600)
      throw new Failure(`SeaweedFS did not start:\n${log}`);
    await sleep(200);
  }
  return { url, master: `127.0.0.1:${master.join('.')}`, ...keys };
}
