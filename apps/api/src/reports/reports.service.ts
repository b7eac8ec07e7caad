import { Injectable } from '@nestjs/common';
import { type Day, DAY_MS, type NewReport } from '@turnabout/shared';
import { and, eq, gt } from 'drizzle-orm';
import { isViewableBy } from '../apps/app.visibility';
import { Clock } from '../clock/clock';
import { Database } from '../db/database';
import { onlyRow } from '../db/only-row';
import { apps, evidence, reports, users } from '../db/schema';
import { ApiError } from '../http/api.error';
import { PartnershipsService } from '../partnerships/partnerships.service';
import { lockUsers } from '../partnerships/swap';

const REPORTS_PER_DAY = 20;

/** A report that matches a recent one in all of these is that report, sent again. */
const IDENTITY = ['appId', 'partnershipId', 'evidenceId', 'reason'] as const;

@Injectable()
export class ReportsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly partnerships: PartnershipsService,
  ) {}

  async record(reporterId: string, { partnershipId, evidenceId, appId = '', reason }: NewReport) {
    const subject = partnershipId
      ? await this.aboutPartner(reporterId, partnershipId, evidenceId)
      : await this.aboutListing(reporterId, appId);
    const createdAt = this.clock.now();
    const report = { ...subject, reporterId, reason, createdAt };

    return this.database.transaction(async (tx) => {
      await lockUsers(tx, [reporterId]);
      const dayAgo = new Date(createdAt.getTime() - DAY_MS);
      const recent = await tx
        .select()
        .from(reports)
        .where(and(eq(reports.reporterId, reporterId), gt(reports.createdAt, dayAgo)));

      const repeated = recent.find((sent) => IDENTITY.every((key) => sent[key] === report[key]));
      if (repeated) return repeated;
      if (recent.length >= REPORTS_PER_DAY) {
        throw ApiError.tooOften(
          `You can send ${REPORTS_PER_DAY} reports a day. Try again tomorrow; blocking still works.`,
        );
      }
      return tx.insert(reports).values(report).returning().then(onlyRow);
    });
  }

  /** Works in any status and across a block, so nobody escapes a report by leaving or blocking. */
  private async aboutPartner(userId: string, partnershipId: string, evidenceId?: string) {
    const swap = await this.partnerships.get(userId, partnershipId);
    if (evidenceId) {
      const isInSwap = and(eq(evidence.id, evidenceId), eq(evidence.partnershipId, partnershipId));
      if ((await this.database.db.$count(evidence, isInSwap)) === 0) {
        throw ApiError.notFound('That evidence could not be found.');
      }
    }
    const statesOf = (days: Day[]) => (swap.startDate ? days.map(({ state }) => state) : null);
    return {
      reportedId: swap.partner.id,
      appId: swap.partnerApp.id,
      packageName: swap.partnerApp.packageName,
      partnershipId,
      evidenceId: evidenceId ?? null,
      reporterDays: statesOf(swap.myDays),
      reportedDays: statesOf(swap.partnerDays),
    };
  }

  private async aboutListing(userId: string, appId: string) {
    const [listing] = await this.database.db
      .select({ reportedId: apps.ownerId, appId: apps.id, packageName: apps.packageName })
      .from(apps)
      .innerJoin(users, eq(users.id, apps.ownerId))
      .where(and(eq(apps.id, appId), isViewableBy(userId)));
    if (!listing) throw ApiError.notFound('That app could not be found.');
    if (listing.reportedId === userId) {
      throw ApiError.conflict('own_app', 'You cannot report your own app.');
    }
    return { ...listing, partnershipId: null, evidenceId: null };
  }
}
