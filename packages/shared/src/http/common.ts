import { z } from 'zod';

export const idSchema = z.guid('This is not a valid id.').toLowerCase();

export const idParams = z.object({ id: idSchema });

/** The server hands over a `Date`; everyone else sees ISO 8601 in UTC. */
export const instantSchema = z
  .custom<Date | string>()
  .transform((value) => (value instanceof Date ? value.toISOString() : value))
  .pipe(z.iso.datetime());

export const countSchema = z.int().nonnegative();

/** A query parameter that counts as absent when it is empty, as in `?category=&cursor=`. */
export const queryParam = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .preprocess(
      (value: z.input<Schema> | '') => (value === '' ? undefined : value),
      schema.optional(),
    )
    .optional();

export const cursorQuery = z.object({
  cursor: queryParam(z.string('This cursor is not valid.').max(500, 'This cursor is not valid.')),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export const errorReplySchema = z.object({
  code: z.string(),
  message: z.string().describe('Fit to show to the user.'),
  fields: z.record(z.string(), z.string()).optional().describe('A message for each bad field.'),
  existingId: idSchema.optional().describe('On a 409, the record that is in the way.'),
});
export type ErrorReply = z.output<typeof errorReplySchema>;
