import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { inRoot } from '../../scripts/lib/paths.mjs';
import { joinChat } from '../support/chat';
import { sendEvidence } from '../support/evidence';
import { activeSwap } from '../support/swaps';
import { temporaryFolder } from '../support/temporary-folder';
import { startSite } from './support/site';
import { startTraffic } from './support/traffic';

const manual = readFileSync(inRoot('docs/operating.md'), 'utf8');
const [backUp, restore] = [...manual.split('## Backup')[1].matchAll(/```sh\n(.*?)```/gs)].map(
  ([, code]) => code,
);

it('restores a backup that was taken under load, by the commands in the manual', async () => {
  const site = await startSite({ instances: 1, images: 'folder' });
  const { id, requester: ada, recipient: ben, requesterApp } = await activeSwap(site);
  const { imageUrls } = await sendEvidence(ada, id);
  await (await joinChat(ada, id)).say('Before the backup');
  const screenshot = (await ben.get(imageUrls[0])).body;

  const cwd = temporaryFolder();
  const run = (script, settings) =>
    promisify(execFile)('sh', ['-ec', script], { cwd, env: { ...process.env, ...settings } });
  const traffic = await startTraffic(site);
  await run(backUp, site.settings);
  await traffic.expectNothingLost();
  await site.instances[0].kill();

  await site.database.rows('create database restored');
  const elsewhere = {
    DATABASE_URL: new URL('restored', site.database.url).href,
    DATA_DIR: temporaryFolder(),
  };
  await run(restore, elsewhere);
  await site.addInstance(elsewhere);

  expect((await ben.get(imageUrls[0])).body).toEqual(screenshot);
  expect(await (await joinChat(ben, id)).say('After it')).toMatchObject({ seq: 2 });
  expect((await ben.get(`/apps?q=${requesterApp.packageName}`)).body.items).toMatchObject([
    { id: requesterApp.id },
  ]);
});
