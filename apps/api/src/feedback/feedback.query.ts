import type { FeedbackKind } from '@turnabout/shared';
import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../db/driver';
import { fixedLimit } from '../db/fixed-limit';
import { evidence, fixes, messages, sides, users } from '../db/schema';

const appId = sql.placeholder('appId');

const taggedMessages = sql`
  select id, tag::text as kind, text, seq, null::int as day_number, sent_at as given_at,
    ${sides.partnershipId}, sender_id as author_id
  from ${sides} join ${messages}
    on ${messages.partnershipId} = ${sides.partnershipId} and sender_id = ${sides.userId}
  where ${sides.testedAppId} = ${appId} and tag is not null`;

const evidenceNotes = sql`
  select id, 'note'::text as kind, note as text, null::int as seq, day_number,
    submitted_at as given_at, partnership_id, tester_id as author_id
  from ${evidence}
  where app_id = ${appId} and note is not null`;

const newestFirst = sql`order by given_at desc, id desc`;

/**
 * Nothing is copied, so untagging a message or erasing its author takes it out of the log.
 * Each branch is ordered, so that PostgreSQL can merge them and stop at the end of a page.
 */
const feedbackEntries = sql`(${taggedMessages} ${newestFirst}) union all (${evidenceNotes} ${newestFirst})`;

/** A condition for `selectFeedback` that excludes entries from before the test was restarted. */
export const isOfCurrentTest = sql`(given_at < (
  select ${sides.restartedAt} from ${sides}
  where ${sides.partnershipId} = given.partnership_id and ${sides.userId} = author_id
)) is not true`;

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
        from (${feedbackEntries}) as given left join ${fixes} on ${fixes.feedbackId} = given.id
        where ${which}
        ${newestFirst} ${fixedLimit(count)}
      ) as log`,
      sql`${users.id} = log.author_id`,
    )
    .orderBy(sql`log.given_at desc, log.id desc`);
}
