import { DAY_MS } from '@turnabout/shared';
import { describe, expect, it } from 'vitest';
import { httpClient } from '../../support/http-client';
import { runStart } from '../../support/start-command';
import { temporaryFolder } from '../../support/temporary-folder';

const startApi = (settings) => runStart(settings, '--no-web');

// It always uses the embedded database, so the run on PostgreSQL would learn nothing more.
describe.skipIf(process.env.TEST_DATABASE_URL)('the start command', { timeout: 300_000 }, () => {
  it('prints codes, stops cleanly, and keeps sign-ins and the clock for next time', async () => {
    const DATA_DIR = temporaryFolder();
    const email = 'ada@example.com';
    const first = startApi({ DATA_DIR });
    const anyone = httpClient(await first.url());
    const moved = await anyone.post('/dev/clock', { advanceMs: 3 * DAY_MS });
    await anyone.post('/auth/code', { email });
    await expect.poll(first.lastLine).toMatch(/^Sign-in code for ada@example.com: \d{8}$/);
    const tokens = await anyone.post('/auth/signin', { email, code: first.lastLine().slice(-8) });
    await first.stop();
    if (process.platform !== 'win32') expect(await first.exitCode).toBe(0);

    const ada = httpClient(await startApi({ DATA_DIR }).url(), () => tokens.body.accessToken);
    expect((await ada.get('/me')).body.authSubject).toBe(email);
    const { now } = (await ada.get('/dev/clock')).body;
    expect(Date.parse(now)).toBeGreaterThan(Date.parse(moved.body.now));
  });

  it('says in one line that its port or its data folder is in use', async () => {
    const DATA_DIR = temporaryFolder();
    const url = await startApi({ DATA_DIR }).url();
    const { port } = new URL(url);

    const samePort = startApi({ DATA_DIR: temporaryFolder(), PORT: port });
    expect(await samePort.exitCode).toBe(1);
    expect(samePort.lastLine()).toContain(`Port ${port} is in use`);

    const sameFolder = startApi({ DATA_DIR });
    expect(await sameFolder.exitCode).toBe(1);
    expect(sameFolder.lastLine()).toMatch(/in use|is using/);
    expect((await httpClient(url).get('/health')).status).toBe(200);
  });
});
