import { idSchema, type Page } from '@turnabout/shared';
import { z } from 'zod';
import { ApiError } from './api.error';

/** Reads back a `Date` that was put into a cursor. */
export const cursorInstant = z.iso.datetime().pipe(z.coerce.date<string>().min(0));

/** The place of a row in a list that is ordered by a time and then by id. */
export const timeAndId = z.tuple([cursorInstant, idSchema]);

/** Makes a page from up to `size + 1` rows. The extra one only shows that there are more. */
export function toPage<Row>(rows: Row[], size: number, placeOf: (row: Row) => unknown): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    nextCursor: last ? Buffer.from(JSON.stringify(placeOf(last))).toString('base64url') : null,
  };
}

/** The place of the last row of the previous page, or undefined on the first page. */
export function decodeCursor<Place>(
  cursor: string | undefined,
  place: z.ZodType<Place>,
): Place | undefined {
  if (cursor === undefined) return undefined;
  try {
    return place.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw ApiError.badField('cursor', 'This cursor is not valid.');
  }
}
