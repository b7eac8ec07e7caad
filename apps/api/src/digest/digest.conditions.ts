import { DAY_MS, MINUTE_MS, todayEndsAt } from '@turnabout/shared';
import { type SQL, sql } from 'drizzle-orm';
import { awaitsDigest, evidence, notifications, partnerships } from '../db/schema';
import { isActiveAt, isPendingAt } from '../partnerships/conditions';

const UNSEEN_FOR_MS = 10 * MINUTE_MS;

export const isOverdue = (now: Date): SQL =>
  sql`${awaitsDigest(notifications)}
    and ${notifications.createdAt} <= ${new Date(now.getTime() - UNSEEN_FOR_MS)}`;

const sentNothingSince = sql`not exists (
  select from ${evidence} later
  where later.partnership_id = ${notifications.partnershipId}
    and later.tester_id = ${notifications.userId}
    and later.submitted_at >= ${notifications.createdAt}
    and later.id is distinct from ${notifications.evidenceId}
)`;

/** For `selectNotifications`. Nobody is mailed about what has been answered or has lapsed. */
export const stillMatters = (now: Date): SQL => sql`case ${notifications.type}
  when 'request_received' then ${isPendingAt(now)}
  when 'request_accepted' then ${isActiveAt(now)} and ${sentNothingSince}
  when 'evidence_rejected' then ${evidence.state} = 'rejected' and ${sentNothingSince}
    and ${partnerships.status} <> 'ended'
  when 'nudge' then ${isActiveAt(now)} and ${sentNothingSince}
    and ${notifications.createdAt} >= ${new Date(todayEndsAt(now).getTime() - DAY_MS)}
end`;
