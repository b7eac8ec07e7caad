import type { FeedbackKind } from '@turnabout/shared';
import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../db/driver';
import { fixedLimit } from '../db/fixed-limit';
import { evidence, fixes, messages, sides, users } from '../db/schema';

/** Nothing is copied, so untagging a message or erasing its author takes it out of the log. */
const given = sql`
  select said.*, ${sides.partnershipId}, ${sides.userId} as author_id,
    (given_at < ${sides.restartedAt}) is not true as is_current
  from ${sides} cross join lateral (
    select id, tag::text as kind, text, seq, null::int as day_number, sent_at as given_at
    from ${messages}
    where ${messages.partnershipId} = ${sides.partnershipId} and sender_id = ${sides.userId}
      and tag is not null
    union all
    select id, 'note', note, null, day_number, submitted_at
    from ${evidence}
    where ${evidence.partnershipId} = ${sides.partnershipId} and tester_id = ${sides.userId}
      and note is not null
  ) as said
  where ${sides.testedAppId} = ${sql.placeholder('appId')}`;

/** What testers have said of the app in the `appId` placeholder, newest first. */
export function selectFeedback(db: Db, which: SQL | undefined, count: number | 'all') {
  return db
    .select({
      id: sql<string>`log.id`,
      kind: sql<FeedbackKind>`log.kind`,
      text: sql<string>`log.text`,
      author: { id: users.id, displayName: users.displayName },
      partnershipId: sql<string>`log.partnership_id`,
      seq: sql<number | null>`log.seq`,
      dayNumber: sql<number | null>`log.day_number`,
      givenAt: sql`log.given_at`.mapWith(messages.sentAt),
      fixedIn: sql<string | null>`log.version`,
      fixedAt: sql`log.fixed_at`.mapWith((at: string): Date | null => new Date(at)),
    })
    .from(users)
    .innerJoin(
      sql`(
        select given.*, version, fixed_at
        from (${given}) as given left join ${fixes} on ${fixes.feedbackId} = given.id
        where ${which}
        order by given_at desc, id desc ${fixedLimit(count)}
      ) as log`,
      sql`${users.id} = log.author_id`,
    )
    .orderBy(sql`log.given_at desc, log.id desc`);
}
