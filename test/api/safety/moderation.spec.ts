import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { openChat } from '../../support/chat';
import { imageFiles } from '../../support/everything-stored';
import { reject, sendEvidence } from '../../support/evidence';
import { serverForFile } from '../../support/server';
import { listApp, toNextDay } from '../../support/swaps';

const readProjectFile = (path) =>
  readFileSync(new URL(`../../../${path}`, import.meta.url), 'utf8');

const recipes = readProjectFile('docs/moderation.md').match(/^select .*;$/gm);

const server = await serverForFile();
await toNextDay(server);

/** Drizzle takes one statement at a time, so a whole file goes to the driver. */
function loadViews() {
  const script = readProjectFile('infra/sql/moderation.sql');
  const driver = server.db.$client;
  return driver.exec ? driver.exec(script) : driver.query(script);
}
await loadViews();

/** Runs the documented statement that uses this view or action. */
async function recipe(name: string, id?: string) {
  const statement = recipes.find((line) => line.match(/moderation\.(\w+)/)[1] === name);
  return (await server.db.execute(statement.replace(/:'\w+'/, `'${id}'`))).rows;
}

const openReport = async ({ id }) => (await recipe('open_reports')).find((row) => row.id === id);

async function isInDiscover(viewer, app) {
  const pages = await Promise.all(
    ['newest', 'reliable'].map((sort) => viewer.get(`/apps?sort=${sort}`)),
  );
  return pages.some(({ body }) => body.items.some(({ id }) => id === app.id));
}

it('shows a report with its people, app, days, chat and evidence', async () => {
  const { id, ada, ben, recipientApp } = await openChat(server);
  const proof = await sendEvidence(ada, id);
  await reject(ben, proof, 'No');
  await ada.say('Why?');
  await ben.say('Pay me first');
  const { body: report } = await ada.post('/reports', {
    partnershipId: id,
    evidenceId: proof.id,
    reason: 'Unfair rejection',
  });

  expect(await openReport(report)).toMatchObject({
    about: 'evidence',
    reason: 'Unfair rejection',
    reporter: ada.displayName,
    reported: ben.displayName,
    package_name: recipientApp.packageName,
    reporter_days: ['rejected', ...Array(13).fill('upcoming')],
  });
  expect(await recipe('report_messages', report.id)).toMatchObject([
    { sender: 'reporter', text: 'Why?' },
    { sender: 'reported', text: 'Pay me first' },
  ]);
  const [shown] = await recipe('report_evidence', report.id);
  expect(shown).toMatchObject({ is_reported: true, tester: 'reporter', reject_reason: 'No' });
  expect(await imageFiles(server)).toContain(`${shown.image_refs[0]}.full`);
  expect(await recipe('developers', ben.id)).toMatchObject([
    { address: ben.email, reported_by: 1 },
  ]);

  await ben.delete('/me');
  expect(await openReport(report)).toMatchObject({
    standing: 'deleted',
    package_name: recipientApp.packageName,
  });
});

it('unlists an app, and keeps a closed report in its owner’s history', async () => {
  const [ada, owner] = [await server.developer(), await server.developer()];
  const app = await listApp(owner);
  const { body: report } = await ada.post('/reports', { appId: app.id, reason: 'Spam' });

  expect(await recipe('unlist_app', app.id)).toEqual([{ unlist_app: app.name }]);
  expect(await isInDiscover(ada, app)).toBe(false);
  expect((await owner.get('/me/apps')).body.items).toMatchObject([{ status: 'unlisted' }]);

  await recipe('close_report', report.id);
  await loadViews();
  expect(await openReport(report)).toBeUndefined();
  expect(await recipe('reports', owner.id)).toMatchObject([{ id: report.id, about: 'listing' }]);
});

it('suspends a developer and restores them', async () => {
  const { ada, ben, recipientApp } = await openChat(server);
  await ben.socket.roundTrip();

  await recipe('suspend', ben.id);
  await server.runJobs();
  expect(await ben.socket.closed).toBe(4401);
  expect((await ben.get('/me')).status).toBe(401);
  expect(await isInDiscover(ada, recipientApp)).toBe(false);

  await recipe('restore', ben.id);
  expect((await ben.get('/me')).status).toBe(200);
  expect(await isInDiscover(ada, recipientApp)).toBe(true);
});

it.each(['unlist_app', 'suspend', 'restore', 'close_report'])(
  '%s fails on an unknown id',
  async (name) => {
    await expect(recipe(name, randomUUID())).rejects.toMatchObject({
      cause: { message: expect.stringMatching(/^No \w+ has the id/) },
    });
  },
);
