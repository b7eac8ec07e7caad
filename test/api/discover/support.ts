import { schema } from '@turnabout/api';
import { BOOST_DAYS, DAY_MS } from '@turnabout/shared';
import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { rerankApps } from '../../../apps/api/src/directory/directory';
import { listApp } from '../../support/swaps';

/** Lists an app for a developer of its own. */
export async function listByNewcomer(server, { displayName, ...fields } = {}) {
  const owner = await server.developer({ displayName });
  return { ...(await listApp(owner, fields)), owner };
}

export async function discover(viewer, query = {}) {
  const reply = await viewer.get(`/apps?${new URLSearchParams(query)}`);
  expect(reply).toMatchObject({ status: 200 });
  return reply.body;
}

/** Every item of every page. `betweenPages` may change the world meanwhile. */
export async function discoverAll(viewer, query = {}, betweenPages = async () => {}) {
  const items = [];
  for (let cursor = ''; cursor !== null; await betweenPages()) {
    const page = await discover(viewer, { ...query, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

export const namesOf = ({ items }) => items.map(({ name }) => name);

/** Leaves the app as a purchase would, for a Boost that has this long to run. */
export async function boost(server, app, forMs = BOOST_DAYS * DAY_MS) {
  await server.clock.advance(1);
  const boostedAt = server.clock.now();
  await server.db
    .update(schema.apps)
    .set({ boostedAt, boostUntil: new Date(boostedAt.getTime() + forMs) })
    .where(eq(schema.apps.id, app.id));
}

/** Pushes every app so far below the stretch that a search reads before it asks the index. */
export async function buryApps(server, category = 'tools') {
  const { id } = await server.developer({ displayName: '==' });
  await server.db.execute(sql`
    with added as (
      insert into apps (owner_id, name, package_name, test_link, category, created_at, search_text)
      select ${id}, '=', 'filler.n' || n, 'https://example.com', ${category}, ${server.clock.now()}, '='
      from generate_series(1, 1010) n
      returning *
    )
    insert into app_ranks (id, owner_id, rank, category, listed, created_at)
    select id, owner_id, 1, category, true, created_at from added`);
  await server.clock.advance(1);
}

/** Gives someone a record, in place of the months that would earn it. */
export async function setRecord(server, developer, record) {
  await server.db.update(schema.users).set(record).where(eq(schema.users.id, developer.id));
  await rerankApps(server.db, [developer.id]);
}
