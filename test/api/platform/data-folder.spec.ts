import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { ImageStore } from '@turnabout/api';
import { describe, expect, it, onTestFinished } from 'vitest';
import { serverForFile, serverForTest, startServer } from '../../support/server';
import { folderForFile } from '../../support/temporary-folder';

const settings = { DATA_DIR: folderForFile() };
const server = await serverForFile();

describe('the embedded database', () => {
  it('keeps accounts and sign-ins across a restart', async () => {
    const before = await startServer({ settings });
    const { accessToken } = await (await before.developer({ displayName: 'Ada' })).tokens();
    await before.stop();

    const after = await serverForTest({ settings });
    expect((await after.withToken(accessToken).get('/me')).body.displayName).toBe('Ada');
  });

  it('is never opened twice', async () => {
    const first = await serverForTest({ settings });
    await expect(startServer({ settings })).rejects.toThrow('is in use');
    expect((await first.anyone.get('/health')).status).toBe(200);
  });

  it('is refused while another process holds it, and taken over when that dies', async () => {
    const holder = spawn(process.execPath, ['-e', 'process.stdin.resume()']);
    onTestFinished(() => void holder.kill());
    const claims = join(settings.DATA_DIR, 'database.lock');
    await mkdir(claims, { recursive: true });
    await writeFile(join(claims, String(holder.pid)), '');
    await expect(startServer({ settings })).rejects.toThrow(`in use by process ${holder.pid}`);

    holder.kill('SIGKILL');
    await once(holder, 'exit');
    const heir = await serverForTest({ settings });
    expect((await heir.anyone.get('/health')).status).toBe(200);
  });
});

describe('the image folder', () => {
  const store = server.app.get(ImageStore);
  const folder = join(server.settings.DATA_DIR, 'images');

  it('gives back what was written, until it is removed', async () => {
    await store.write('ab12.webp', Buffer.from('pixels'));
    const { stream, size } = await store.read('ab12.webp');
    expect([String(await buffer(stream)), size]).toEqual(['pixels', 6]);

    await store.remove('ab12.webp');
    await store.remove('ab12.webp');
    expect(await store.read('ab12.webp')).toBeNull();
  });

  it('leaves nothing behind when a write fails', async () => {
    await mkdir(join(folder, 'cd/cd34.webp'), { recursive: true });
    await expect(store.write('cd34.webp', Buffer.from('pixels'))).rejects.toThrow();
    expect(await readdir(join(folder, 'cd'))).toEqual(['cd34.webp']);
  });

  it.each(['../outside', 'ab/../../outside', '..', ''])('refuses the key "%s"', async (key) => {
    await expect(store.write(key, Buffer.from('pixels'))).rejects.toThrow('not an image key');
    await expect(store.read(key)).rejects.toThrow('not an image key');
  });
});
