import { join } from 'node:path';
import { expect, it } from 'vitest';
import { serverForFile, startServer } from '../../support/server';
import { folderForFile } from '../../support/temporary-folder';

const HASH = '0123456789abcdef'.repeat(2);
const SCRIPT = `_expo/static/js/web/entry-${HASH}.js`;
const FONT = `assets/__node_modules/.pnpm/@fonts+inter@1.0.0/Inter.${HASH}.ttf`;

const folder = folderForFile({
  'web/index.html': 'the page',
  [`web/${SCRIPT}`]: 'the script',
  [`web/${FONT}`]: 'the font',
  'private.txt': 'beside the build',
});
const { anyone } = await serverForFile({ settings: { WEB_DIR: join(folder, 'web') } });

it.each(['/', '/web'])('leads from %s to the app', async (path) => {
  const { status, headers } = await anyone.get(path);
  expect([status, headers.get('location')]).toEqual([302, '/web/']);
});

it.each(['/web/', '/web/apps', '/web/chat/42?at=7'])('serves the page for %s', async (path) => {
  const { headers, body } = await anyone.get(path);
  expect(String(body)).toBe('the page');
  expect(headers.get('cache-control')).toBe('no-cache');
  expect(headers.get('content-security-policy')).toContain("script-src 'self';");
});

it.each([SCRIPT, FONT])('lets browsers keep %s for good', async (file) => {
  const { status, headers } = await anyone.get(`/web/${file}`);
  expect(status).toBe(200);
  expect(headers.get('cache-control')).toContain('immutable');
});

it.each(['_expo/static/js/web/old.js', 'assets/', 'assets/..%2F..%2Fprivate.txt', 'assets/%00'])(
  'refuses %s, which is no file of the build',
  async (file) => {
    const { status, body } = await anyone.get(`/web/${file}`);
    expect(status).toBeOneOf([400, 404]);
    expect(body).toHaveProperty('message');
  },
);

it('does not start on a folder with no build in it', async () => {
  await expect(startServer({ settings: { WEB_DIR: folder } })).rejects.toThrow('WEB_DIR');
});
