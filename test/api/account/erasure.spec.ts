import { expect, it } from 'vitest';
import { allRows, columnsHolding, imageFiles } from '../../support/everything-stored';
import { serverForFile } from '../../support/server';
import { busyDeveloper } from './busy-developer';

const MARK = 'zqmarker';

/** Text columns that hold no words of a user's. Any other must be marked by `busyDeveloper`. */
const MACHINE_TEXT = /_hash$|\.(category|type|obstacle|notify_prefs|reuses|currency|payment_ref)$/;

const server = await serverForFile();
const { marked, swaps } = await busyDeveloper(server, MARK);

/** Everything that any GET route tells the partners, about themselves, the apps or the swap. */
async function shownToPartners() {
  const { paths } = (await server.anyone.get('/openapi.json')).body;
  const readable = Object.keys(paths).filter((path) => paths[path].get);
  const replies = [];
  for (const { id, recipient, recipientApp, requesterApp } of swaps) {
    const ids = [id, recipientApp.id, requesterApp.id];
    const urls = new Set(readable.flatMap((path) => ids.map((one) => path.replace('{id}', one))));
    for (const url of urls) replies.push((await recipient.get(url)).body);
  }
  return JSON.stringify(replies);
}

const before = {
  rows: await allRows(server),
  marked: await columnsHolding(server, MARK),
  shown: await shownToPartners(),
};
const deletion = await marked.delete('/me');

it('starts from a marker in every column that can hold a user’s text', async () => {
  const { rows } = await server.db.execute(`
    select table_name || '.' || column_name as name from information_schema.columns
    where table_schema = 'public' and data_type in ('text', 'character varying', 'json', 'jsonb')`);
  const userText = rows.map(({ name }) => name).filter((name) => !MACHINE_TEXT.test(name));
  expect(before.marked).toEqual(userText.sort());
});

it('leaves the marker in no table but the reports', async () => {
  expect(deletion.status).toBe(204);
  expect(await columnsHolding(server, MARK)).toEqual(['reports.package_name', 'reports.reason']);
});

it('keeps the user’s id only in emptied rows, shared swaps, purchases and reports', async () => {
  const columns = await columnsHolding(server, marked.id);
  expect(columns).not.toContain('notifications.user_id');
  expect([...new Set(columns.map((column) => column.split('.')[0]))]).toEqual([
    'app_ranks',
    'apps',
    'boost_purchases',
    'evidence',
    'messages',
    'notifications',
    'partnerships',
    'read_markers',
    'reports',
    'sides',
    'users',
  ]);
});

it('leaves only the partners’ pictures in the image folder', async () => {
  const others = before.rows.images.filter((image) => image.owner_id !== marked.id);
  expect([others.length, before.rows.images.length]).toEqual([3, 7]);
  const storedIds = (await imageFiles(server)).map((name) => name.split('.')[0]);
  expect(new Set(storedIds)).toEqual(new Set(others.map(({ id }) => id)));
});

it('shows the marker to no partner, on any route, and breaks none of them', async () => {
  expect(before.shown).toContain(MARK);
  const shown = await shownToPartners();
  expect(shown).not.toContain(MARK);
  expect(shown).not.toContain('server_error');
});

it('changes nothing in the partners’ messages, the purchases or the reports', async () => {
  const kept = ({ messages, boost_purchases: purchases, reports }) => ({
    messages: messages.filter((message) => message.sender_id !== marked.id),
    purchases,
    reports,
  });
  expect(kept(await allRows(server))).toEqual(kept(before.rows));
});
