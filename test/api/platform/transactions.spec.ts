import { setImmediate as nextTurn } from 'node:timers/promises';
import { Database, defineEvent, Events, publishing, schema, violates } from '@turnabout/api';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { onPostgres } from '../../support/databases.mjs';
import { serverForFile } from '../../support/server';

const server = await serverForFile({ settings: { LOG_LEVEL: 'silent' } });
const database = server.app.get(Database);
const events = server.app.get(Events);
const { users } = schema;

const insertUser = (db, authSubject) =>
  db.insert(users).values({ authSubject, createdAt: server.clock.now() });
const countUsers = (authSubject) => server.db.$count(users, eq(users.authSubject, authSubject));

function listenTo(name: string) {
  const kind = defineEvent(name, z.object({ id: z.string() }));
  const heard = [];
  events.on(kind, ({ id }) => heard.push(id));
  return { kind, heard };
}

describe('a transaction', () => {
  it('runs its later work once it has committed, and stands if that fails', async () => {
    let seenAfterwards;
    const result = await database.transaction(async (tx) => {
      tx.afterCommit(() => Promise.reject(new Error('later work failed')));
      tx.afterCommit(async () => (seenAfterwards = await countUsers('kept')));
      await insertUser(tx, 'kept');
      return 'done';
    });
    expect([result, seenAfterwards]).toEqual(['done', 1]);
  });

  it('leaves no row, event or later work when it fails', async () => {
    const { kind, heard } = listenTo('undone');
    const laterWork = vi.fn();
    const failing = database.transaction(async (tx) => {
      await insertUser(tx, 'undone');
      events.publish(tx, kind, { id: 'undone' });
      tx.afterCommit(laterWork);
      throw new Error('refused');
    });
    await expect(failing).rejects.toThrow('refused');

    await events.publishNow(kind, { id: 'next' });
    await expect.poll(() => heard).toEqual(['next']);
    expect(await countUsers('undone')).toBe(0);
    expect(laterWork).not.toHaveBeenCalled();
  });

  it('tells which constraint it broke', async () => {
    await insertUser(server.db, 'taken');
    const error = await database.transaction((tx) => insertUser(tx, 'taken')).catch((e) => e);
    expect(violates(error, 'users_auth_subject')).toBe(true);
    expect(violates(error, 'users_active_cap')).toBe(false);
  });

  it.runIf(onPostgres)('runs again when it loses a deadlock', async () => {
    const held = new Set();
    const committed = [];
    const lockBoth = (first: number, second: number) =>
      database.transaction(async (tx) => {
        tx.afterCommit(() => committed.push(first));
        await tx.execute(sql`select pg_advisory_xact_lock(${first})`);
        held.add(first);
        await expect.poll(() => held.size).toBe(2);
        await tx.execute(sql`select pg_advisory_xact_lock(${second})`);
      });
    await Promise.all([lockBoth(1, 2), lockBoth(2, 1)]);
    expect(committed.sort()).toEqual([1, 2]);
  });
});

describe('an event', () => {
  it('can be published by a single prepared statement', async () => {
    const { kind, heard } = listenTo('inline');
    const insert = insertUser(server.db, sql.placeholder('address'))
      .returning({ id: users.id, published: publishing(kind, { id: users.id }) })
      .prepare('insert_and_publish');
    const [{ id }] = await insert.execute({ address: 'inline' });
    await expect.poll(() => heard).toEqual([id]);
  });

  it('waits for earlier ones with its key, even slow ones that fail', async () => {
    const kind = defineEvent('ordered', z.number());
    const handled = [];
    async function handle(turns: number) {
      for (let turn = 0; turn < turns; turn += 1) await nextTurn();
      handled.push(turns);
      throw new Error('handler failed');
    }
    events.on(kind, handle, () => 'one key');
    await database.transaction(async (tx) => {
      for (const turns of [30, 20, 10, 0]) events.publish(tx, kind, turns);
    });
    await expect.poll(() => handled).toEqual([30, 20, 10, 0]);
  });
});
