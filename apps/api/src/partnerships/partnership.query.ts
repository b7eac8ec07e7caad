import { and, type AnyColumn, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { appLabelColumns } from '../apps/app.columns';
import type { Db } from '../db/driver';
import { fixedLimit } from '../db/fixed-limit';
import { apps, partnerships, sides, users } from '../db/schema';
import { hasMember } from './conditions';
import { attemptsOf } from './swap';

const partner = alias(users, 'partner');
const myApp = alias(apps, 'my_app');
const partnerApp = alias(apps, 'partner_app');
const mine = alias(sides, 'mine');
const theirs = alias(sides, 'theirs');

const progressOf = (side: typeof mine | typeof theirs) => ({
  // Drizzle takes a joined row to be missing when its first column is null.
  userId: side.userId,
  playEmailSharedAt: side.playEmailSharedAt,
  admittedAt: side.admittedAt,
  optedInAt: side.optedInAt,
  installedAt: side.installedAt,
  obstacle: side.obstacle,
  obstacleReportedAt: side.obstacleReportedAt,
  obstacleClearedAt: side.obstacleClearedAt,
  nudgedAt: side.nudgedAt,
});

/** One statement for the newest of the partnerships of the user in the `userId` placeholder. */
export function selectAsMember(db: Db, which: SQL | undefined, limit: number) {
  const userId = sql.placeholder('userId');
  const page = sql`(
    select ${partnerships.id} from ${partnerships} where ${and(hasMember(userId), which)}
    order by ${partnerships.createdAt} desc, ${partnerships.id} desc ${fixedLimit(limit)}
  )`;
  const { requesterId, recipientId, requesterAppId, recipientAppId } = partnerships;
  const byRole = (ifIAsked: AnyColumn, otherwise: AnyColumn) =>
    sql`case when ${requesterId} = ${userId} then ${ifIAsked} else ${otherwise} end`;

  return db
    .select({
      partnership: getTableColumns(partnerships),
      partner: {
        id: partner.id,
        displayName: partner.displayName,
        bio: partner.bio,
        playEmail: partner.playEmail,
        completedCount: partner.completedCount,
        dueDays: partner.dueDays,
        approvedDays: partner.approvedDays,
        activeCount: partner.activeCount,
        leftEarlyCount: partner.leftEarlyCount,
        reviewsGiven: partner.reviewsGiven,
        approvalsGiven: partner.approvalsGiven,
      },
      myPlayEmail: users.playEmail,
      myApp: { ...appLabelColumns(myApp), admission: myApp.admission },
      partnerApp: {
        ...appLabelColumns(partnerApp),
        packageName: partnerApp.packageName,
        testLink: partnerApp.testLink,
        admission: partnerApp.admission,
        groupLink: partnerApp.groupLink,
        needs: partnerApp.needs,
        instructions: partnerApp.instructions,
      },
      mine: progressOf(mine),
      theirs: progressOf(theirs),
      myAttempts: attemptsOf(mine),
      partnerAttempts: attemptsOf(theirs),
    })
    .from(partnerships)
    .innerJoin(users, eq(users.id, userId))
    .innerJoin(partner, eq(partner.id, byRole(recipientId, requesterId)))
    .innerJoin(myApp, eq(myApp.id, byRole(requesterAppId, recipientAppId)))
    .innerJoin(partnerApp, eq(partnerApp.id, byRole(recipientAppId, requesterAppId)))
    .leftJoin(mine, and(eq(mine.partnershipId, partnerships.id), eq(mine.userId, users.id)))
    .leftJoin(theirs, and(eq(theirs.partnershipId, partnerships.id), eq(theirs.userId, partner.id)))
    .where(sql`${partnerships.id} = any(array${page})`)
    .orderBy(desc(partnerships.createdAt), desc(partnerships.id));
}

export type MemberRow = Awaited<ReturnType<typeof selectAsMember>>[number];
