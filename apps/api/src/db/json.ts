import { type AnyColumn, type SQL, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

type DateAsText<Value> = Value extends Date ? string : Value;
export type AsJson<Row> = { [Key in keyof Row]: DateAsText<Row[Key]> };

export type Fields = Record<string, AnyColumn | SQL>;
export type JsonOf<Selected extends Fields> = AsJson<SelectResultFields<Selected>>;

function jsonObject<Selected extends Fields>(fields: Selected): SQL<JsonOf<Selected>> {
  const pairs = Object.entries(fields).map(([key, value]) => sql`'${sql.raw(key)}', ${value}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** The rows of a subquery as one value. `source` is all that follows its `from`. */
export const jsonRows = <Selected extends Fields>(fields: Selected, source: SQL) =>
  sql<JsonOf<Selected>[]>`to_json(array(select ${jsonObject(fields)} from ${source}))`;
