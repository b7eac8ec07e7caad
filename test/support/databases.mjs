import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { checkDevelopmentMark, openEmbedded } from '@turnabout/api';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const SNAPSHOTS = join(ROOT, '.cache/databases');
const { TEST_DATABASE_URL } = process.env;

export const onPostgres = Boolean(TEST_DATABASE_URL);

/** Runs one statement on the PostgreSQL server, outside any test's database. */
export async function administer(statement, values) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createPostgresDatabase() {
  const name = `turnabout_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href;
  return { name, url, drop: () => administer(`drop database ${name} with (force)`) };
}

/** Making a database takes seconds and loading one does not, so a migrated one is kept on disk. */
export async function openInMemoryDatabase() {
  const version = createHash('sha256')
    .update(
      JSON.stringify(readMigrationFiles({ migrationsFolder: join(ROOT, 'apps/api/drizzle') })),
    )
    .update(readFileSync(join(ROOT, 'apps/api/package.json')))
    .digest('hex');
  const file = join(SNAPSHOTS, `${version}.tar`);
  if (!existsSync(file)) await saveMigratedDatabase(file);
  return openEmbedded({ snapshot: new Blob([readFileSync(file)]) });
}

async function saveMigratedDatabase(file) {
  const database = await openEmbedded({});
  await database.migrate((db) => checkDevelopmentMark(db, 'development'));
  const snapshot = await database.snapshot();
  await database.close();

  const partial = `${file}.${randomUUID()}`;
  await mkdir(SNAPSHOTS, { recursive: true });
  await writeFile(partial, snapshot.stream());
  await rename(partial, file);
}
