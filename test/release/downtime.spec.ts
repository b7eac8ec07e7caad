import { expect, it } from 'vitest';
import { sendEvidence } from '../support/evidence';
import { activeSwap, pendingRequest } from '../support/swaps';
import { clearOfMidnight } from './support/real-time';
import { startSite } from './support/site';

/** Stops every instance, moves all that is stored into the past, and starts two together. */
async function beDownFor(days: number, { database, instances, addInstance }) {
  await Promise.all(instances.map(({ kill }) => kill()));
  const updates = await database.rows(`
    select format('update %I set %s', table_name, string_agg(
      format('%1$I = %1$I - interval ''${days * 24} hours''', column_name), ', ')) as statement
    from information_schema.columns
    where table_schema = 'public' and data_type in ('date', 'timestamp with time zone')
    group by table_name`);
  for (const { statement } of updates) await database.rows(statement);
  await Promise.all([addInstance(), addInstance()]);
}

it(
  'settles three days of downtime once, although two instances come back together',
  { timeout: 600_000 },
  async () => {
    await clearOfMidnight();
    const site = await startSite({ instances: 1, images: 'folder' });
    const { id, requester: ada, recipient: ben } = await activeSwap(site);
    await beDownFor(6, site);
    await pendingRequest(site, { requester: ada });
    await beDownFor(6, site);
    await sendEvidence(ada, id, { dayNumber: 13 });

    await beDownFor(3, site);
    const recordOf = async (person) => (await person.get('/me')).body;
    await expect
      .poll(() => recordOf(ada))
      .toMatchObject({ completedCount: 1, dueDays: 14, approvedDays: 1 });
    expect(await recordOf(ben)).toMatchObject({
      completedCount: 1,
      activeCount: 0,
      dueDays: 14,
      approvedDays: 0,
    });
    const closings = async () =>
      (await ada.get('/notifications')).body.items
        .map(({ type }) => type)
        .filter((type) => /expired|completed/.test(type));
    await expect
      .poll(async () => (await closings()).sort())
      .toEqual(['partnership_completed', 'request_expired']);
  },
);
