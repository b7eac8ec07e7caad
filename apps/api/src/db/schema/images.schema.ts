import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { id, instant } from './columns';
import { userRef } from './users.schema';

export const imageKind = pgEnum('image_kind', ['icon', 'screenshot']);

export const images = pgTable(
  'images',
  {
    id: id(),
    kind: imageKind().notNull(),
    ownerId: userRef().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    /** Of the decoded pixels, so that a reused picture is known under any file name. */
    pixelHash: text().notNull(),
    createdAt: instant().notNull(),
    /** When the files are to go. The row goes after them, so a crash leaves no orphan. */
    discardAt: instant(),
  },
  (image) => [
    index('images_by_owner').on(image.ownerId),
    index('images_to_discard')
      .on(image.discardAt)
      .where(sql`${image.discardAt} is not null`),
  ],
);
