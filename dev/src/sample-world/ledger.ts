import { Injectable } from '@nestjs/common';
import { Database, fileKey, IMAGE_SIZES, ImageStore, schema } from '@turnabout/api';
import { eq, is, notInArray, sql } from 'drizzle-orm';
import { pgSchema, PgTable, text } from 'drizzle-orm/pg-core';
import { emailOf, type Handle, HANDLES } from './cast/people';

type Key = 'begun-at' | 'made-at' | `${'user' | 'refresh-token'}:${Handle}` | `welcomed:${string}`;

const entries = pgSchema('turnabout_dev').table('sample_world', {
  key: text().primaryKey(),
  value: text().notNull(),
});

/** The world's notes about itself. They are in the database, so they never describe another one. */
@Injectable()
export class Ledger {
  private readonly db: Database['db'];

  constructor(
    database: Database,
    private readonly images: ImageStore,
  ) {
    this.db = database.db;
  }

  open(): Promise<void> {
    return this.db.transaction(async (tx) => {
      // "If not exists" can still fail when two instances run it at once.
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext('turnabout sample ledger'))`);
      await tx.execute(
        sql`create table if not exists ${entries} (key text primary key, value text not null)`,
      );
    });
  }

  async read(key: Key): Promise<string | undefined> {
    const [entry] = await this.db.select().from(entries).where(eq(entries.key, key));
    return entry?.value;
  }

  async write(key: Key, value: string): Promise<void> {
    await this.db
      .insert(entries)
      .values({ key, value })
      .onConflictDoUpdate({ target: entries.key, set: { value } });
  }

  /** Whether the database is empty, or holds only an unfinished world that nobody signed in to. */
  async isVacant(): Promise<boolean> {
    const { users, signIns } = schema;
    const isVisitor = notInArray(users.authSubject, HANDLES.map(emailOf));
    const has = (key: Key) => sql`${this.db.$count(entries, eq(entries.key, key))} > 0`;
    // One statement, since another instance may be making the world meanwhile.
    const { rows } = await this.db.execute<{ isVacant: boolean }>(sql`
      select ${this.db.$count(users)} = 0 or (
        ${has('begun-at')} and not ${has('made-at')}
        and ${this.db.$count(users, isVisitor)} = 0
        and ${this.db.$count(signIns)} = ${this.db.$count(users)}
      ) as "isVacant"
    `);
    return rows[0]?.isVacant ?? false;
  }

  /** Empties a vacant database. */
  async clear(): Promise<void> {
    for (const { id } of await this.db.select({ id: schema.images.id }).from(schema.images)) {
      await Promise.all(IMAGE_SIZES.map((size) => this.images.remove(fileKey(id, size))));
    }
    const tables = [...Object.values(schema).filter((value) => is(value, PgTable)), entries];
    await this.db.execute(sql`truncate ${sql.join(tables, sql`, `)}`);
  }
}
