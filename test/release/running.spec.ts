import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { tryPort } from '../../scripts/lib/ports.mjs';
import { DEVELOPMENT_TRACES } from '../support/development-traces';
import { folderForFile } from '../support/temporary-folder';
import { launchInstance } from './support/instance';
import { startSite } from './support/site';

const { RELEASE_DIR } = process.env;
const adapters = folderForFile({
  'sms.mjs': 'export const createSmsSender = () => ({ isFake: true });',
});

it('holds nothing of development, and no link to the checkout', () => {
  const entries = readdirSync(RELEASE_DIR, { recursive: true, withFileTypes: true });
  expect(readdirSync(join(RELEASE_DIR, 'node_modules/@turnabout'))).toEqual(['api', 'shared']);
  expect(
    entries.filter((entry) => entry.isSymbolicLink() && !entry.parentPath.endsWith('.bin')),
  ).toEqual([]);

  const ourCode = entries
    .filter(
      ({ name, parentPath }) =>
        name.endsWith('.js') && !/node_modules(?!.@turnabout)/.test(parentPath),
    )
    .map(({ name, parentPath }) => readFileSync(join(parentPath, name), 'utf8'))
    .join();
  expect(ourCode).toContain('Request partnership');
  expect(DEVELOPMENT_TRACES.filter((trace) => ourCode.includes(trace))).toEqual([]);
});

it('refuses to start, naming every bad setting at once and none of their values', async () => {
  const instance = launchInstance({
    APP_MODE: 'development',
    AUTH_SECRET: 'hunter2',
    SMS_ADAPTER: join(adapters, 'sms.mjs'),
    S3_BUCKET: 'images',
    S3_SECRET_ACCESS_KEY: 'hunter2',
  });
  expect(await instance.exitCode).toBe(1);
  expect(
    instance
      .output()
      .match(/(?<=^ {2}- )\w+/gm)
      .sort(),
  ).toEqual([
    'AUTH_SECRET',
    'DATABASE_URL',
    'MAIL_FROM',
    'OPERATOR_CONTACT',
    'OPERATOR_NAME',
    'PUBLIC_URL',
    'S3_ACCESS_KEY_ID',
    'S3_ENDPOINT',
    'S3_SECRET_ACCESS_KEY',
    'SMS_ADAPTER',
    'SMTP_HOST',
  ]);
  expect(instance.output()).not.toContain('hunter2');
});

it('keeps metrics and development routes off its public port, and stops cleanly', async () => {
  const METRICS_PORT = String(await tryPort(0, '127.0.0.1'));
  const site = await startSite({ instances: 1, images: 'folder', settings: { METRICS_PORT } });
  const [instance] = site.instances;
  const ada = await site.developer();
  const socket = await ada.connect();
  const requestId = (await ada.get('/me')).headers.get('x-request-id');
  for (const path of ['/metrics', '/dev', '/dev/outbox'])
    expect((await ada.get(path)).status).toBe(404);

  const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(metrics).toContain(
    'turnabout_call_seconds_count{method="GET",route="/me",status="200"} 1',
  );
  expect(metrics).toMatch(/^turnabout_sockets 1$/m);
  expect(metrics).toMatch(/^turnabout_ready 1$/m);
  expect((await ada.get('/web/')).headers.get('content-encoding')).toMatch(/br|gzip/);

  await instance.stop();
  expect([await socket.closed, await instance.exitCode]).toEqual([1012, 0]);
  expect(instance.output()).toContain(requestId);
});
