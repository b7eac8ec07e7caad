import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';

/** Every row of every table, by table name. It asks the database, so a new table is included. */
export async function allRows({ db }) {
  const { rows: tables } = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const contents = {};
  for (const { tablename } of tables) {
    const { rows } = await db.execute(
      sql`select to_jsonb(stored) as cells from ${sql.identifier(tablename)} as stored order by 1`,
    );
    contents[tablename] = rows.map(({ cells }) => cells);
  }
  return contents;
}

/** Each `table.column` in which some row holds this text, in any letter case. */
export async function columnsHolding(server, text: string) {
  const found = Object.entries(await allRows(server)).flatMap(([table, rows]) =>
    rows
      .flatMap(Object.entries)
      .filter(([, value]) => JSON.stringify(value).toLowerCase().includes(text.toLowerCase()))
      .map(([column]) => `${table}.${column}`),
  );
  return [...new Set(found)].sort();
}

/** The names of all files in the image folder. */
export async function imageFiles({ settings }) {
  const folder = join(settings.DATA_DIR, 'images');
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.flatMap((entry) => (entry.isFile() ? entry.name : [])).sort();
}
