import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { createApp, Mailer, readSettings } from '@turnabout/api';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createPostgresDatabase,
  onPostgres,
  openInMemoryDatabase,
} from '../../support/databases.mjs';
import { folderForFile } from '../../support/temporary-folder';

const folder = folderForFile({
  'real.mjs': 'export const createMailer = (env) => ({ from: env.MAIL_FROM, async send() {} });',
  'fake.cjs': 'exports.createMailer = exports.createSmsSender = () => ({ isFake: true });',
});

const production = {
  DATA_DIR: folder,
  // Never dialled: each start is refused first, or names a database of its own.
  DATABASE_URL: `postgres://${encodeURIComponent(folder)}/turnabout`,
  AUTH_SECRET: randomBytes(32).toString('hex'),
  MAIL_ADAPTER: join(folder, 'real.mjs'),
  PUBLIC_URL: 'https://turnabout.example',
  OPERATOR_NAME: 'Operator',
  OPERATOR_CONTACT: 'operator@example.com',
  LOG_LEVEL: 'silent',
};

const start = (changes: object, adapters = {}) =>
  createApp({ settings: readSettings({ ...production, ...changes }), adapters });

async function settingsNamedBy(attempt: () => unknown) {
  const error = await Promise.resolve()
    .then(attempt)
    .catch((error) => error);
  expect(error.name).toBe('StartupError');
  return error.message.match(/(?<=^ {2}- )\w+/gm).sort();
}

describe('settings', () => {
  it('mean production, on loopback, trusting no proxy, unless they say otherwise', () => {
    const settings = readSettings({ ...production, PORT: '', NODE_ENV: 'development' });
    expect(settings).toMatchObject({ APP_MODE: 'production', HOST: '127.0.0.1', PORT: 3000 });
    expect(settings.TRUSTED_PROXIES).toBeUndefined();
  });

  it('that are missing are all named at once', async () => {
    expect(await settingsNamedBy(() => readSettings({}))).toEqual([
      'AUTH_SECRET',
      'DATABASE_URL',
      'DATA_DIR',
      'MAIL_ADAPTER',
      'OPERATOR_CONTACT',
      'OPERATOR_NAME',
      'PUBLIC_URL',
    ]);
  });

  it('that are bad are all named at once, without their values', async () => {
    const bad = {
      AUTH_SECRET: 'hunter2'.repeat(6),
      DATABASE_URL: 'mysql://root:hunter2@localhost/db',
      JOB_INTERVAL_MS: '0',
      PORT: 'eighty',
      PUBLIC_URL: 'turnabout.example',
      TRUSTED_PROXIES: '10.0.0.0/8, everyone',
    };
    const read = () => readSettings({ ...production, ...bad });
    expect(await settingsNamedBy(read)).toEqual(Object.keys(bad));
    expect(read).not.toThrow('hunter2');
  });
});

describe('production', () => {
  it('refuses every adapter that is fake or cannot be loaded, at once', async () => {
    const adapters = {
      IMAGE_ADAPTER: join(folder, 'real.mjs'),
      MAIL_ADAPTER: join(folder, 'fake.cjs'),
      SMS_ADAPTER: join(folder, 'missing.mjs'),
    };
    expect(await settingsNamedBy(() => start(adapters))).toEqual(Object.keys(adapters));
    await expect(start(adapters)).rejects.toThrow('MAIL_ADAPTER is a fake');
  });

  it('refuses a fake adapter that is handed to it', async () => {
    await expect(start({}, { sms: { isFake: true } })).rejects.toThrow('SMS_ADAPTER is a fake');
    await expect(start({}, { billing: { isFake: true } })).rejects.toThrow(
      'BILLING_ADAPTER is a fake',
    );
  });

  it('refuses the embedded database', async () => {
    const database = await openInMemoryDatabase();
    await expect(start({}, { database })).rejects.toThrow('needs PostgreSQL');
  });
});

describe.runIf(onPostgres)('on PostgreSQL', () => {
  async function emptyDatabase() {
    const { url, drop } = await createPostgresDatabase();
    onTestFinished(drop);
    return url;
  }

  it('production starts with the adapter that a setting names', async () => {
    const app = await start({ DATABASE_URL: await emptyDatabase(), MAIL_FROM: 'us@example.com' });
    onTestFinished(() => app.close());
    expect(app.get(Mailer).from).toBe('us@example.com');
    expect((await app.inject({ url: '/health' })).statusCode).toBe(200);
    expect((await app.inject({ url: '/dev/outbox' })).statusCode).toBe(404);
  });

  it.each([
    ['development', 'production', 'that a development server made'],
    ['production', 'development', 'that no development server made'],
  ])('a database made in %s is refused in %s', async (maker, other, refusal) => {
    const DATABASE_URL = await emptyDatabase();
    await (await start({ DATABASE_URL, APP_MODE: maker })).close();
    await expect(start({ DATABASE_URL, APP_MODE: other })).rejects.toThrow(refusal);
    await (await start({ DATABASE_URL, APP_MODE: maker })).close();
  });

  it('a database that is not there gets one clear line', async () => {
    await expect(start({ DATABASE_URL: `${await emptyDatabase()}_gone` })).rejects.toThrow(
      /^The database at DATABASE_URL cannot be reached: .*does not exist.*$/,
    );
  });
});
