import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../db/driver';
import { apps, evidence, fixes, messages, notifications, partnerships, users } from '../db/schema';

const iAsked = eq(partnerships.requesterId, notifications.userId);
const { requesterAppId, recipientAppId } = partnerships;
const myAppId = sql`case when ${iAsked} then ${requesterAppId} else ${recipientAppId} end`;
const partnerAppId = sql`case when ${iAsked} then ${recipientAppId} else ${requesterAppId} end`;

const nameOfApp = (id: SQL) => sql<string | null>`(
  select ${apps.name} from ${apps} where ${apps.id} = ${id} and ${apps.deletedAt} is null
)`;

const excerpt = sql<string | null>`case
  when ${notifications.type} = 'evidence_rejected' then ${evidence.rejectReason}
  when ${notifications.type} = 'feedback_fixed' then (
    select ${fixes.version} || ': ' || coalesce(
      (select said.text from ${messages} said where said.id = ${fixes.feedbackId}),
      (select proof.note from ${evidence} proof where proof.id = ${fixes.feedbackId})
    )
    from ${fixes} where ${fixes.feedbackId} = ${notifications.feedbackId}
  )
  when ${notifications.type} = 'message' then (
    select ${messages.text} from ${messages}
    where ${messages.partnershipId} = ${notifications.partnershipId}
      and ${messages.senderId} = ${notifications.actorId}
      and (${notifications.seenAt} is null or ${messages.sentAt} <= ${notifications.createdAt})
    order by ${messages.seq} desc limit 1
  )
end`;

/** Notifications, newest first, with the names and words that they point at as those stand now. */
export function selectNotifications(db: Db, ...conditions: (SQL | undefined)[]) {
  return db
    .select({
      ...getTableColumns(notifications),
      actor: { id: users.id, displayName: users.displayName },
      myAppName: nameOfApp(sql`coalesce(${myAppId}, ${notifications.appId})`),
      partnerAppName: nameOfApp(partnerAppId),
      dayNumber: evidence.dayNumber,
      excerpt,
    })
    .from(notifications)
    .leftJoin(users, eq(users.id, notifications.actorId))
    .leftJoin(partnerships, eq(partnerships.id, notifications.partnershipId))
    .leftJoin(evidence, eq(evidence.id, notifications.evidenceId))
    .where(and(...conditions))
    .orderBy(desc(notifications.createdAt), desc(notifications.id));
}
