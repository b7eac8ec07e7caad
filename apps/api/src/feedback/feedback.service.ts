import { Injectable } from '@nestjs/common';
import type { FeedbackFilter } from '@turnabout/shared';
import { and, eq, sql } from 'drizzle-orm';
import { noBlockBetween } from '../apps/app.visibility';
import { OwnApps } from '../apps/own-apps';
import { Clock } from '../clock/clock';
import { Database, type Tx } from '../db/database';
import { fixes, users } from '../db/schema';
import { Changes } from '../events/changes';
import { ApiError } from '../http/api.error';
import { decodeCursor, timeAndId, toPage } from '../http/cursor';
import { Notifier } from '../notifications/notifier';
import { selectFeedback } from './feedback.query';

const PAGE_SIZE = 50;

const passesFilter = sql`case ${sql.placeholder('only')}::text
  when 'all' then true
  when 'fixed' then version is not null
  when 'open' then version is null and kind in ('bug', 'idea')
  else kind = ${sql.placeholder('only')}
end`;
const isOlder = sql`(given_at, id) < (${sql.placeholder('givenAt')}, ${sql.placeholder('id')})`;

/** An app's feedback log, and what its owner has done about each entry. */
@Injectable()
export class FeedbackService {
  private readonly newest;
  private readonly older;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly changes: Changes,
    private readonly notifier: Notifier,
    private readonly ownApps: OwnApps,
  ) {
    const { db } = database;
    this.newest = selectFeedback(db, passesFilter, PAGE_SIZE + 1).prepare('newest_feedback');
    this.older = selectFeedback(db, and(passesFilter, isOlder), PAGE_SIZE + 1).prepare(
      'older_feedback',
    );
  }

  async list(ownerId: string, appId: string, query: { only?: FeedbackFilter; cursor?: string }) {
    const after = decodeCursor(query.cursor, timeAndId);
    await this.ownApps.require(ownerId, appId);
    const filter = { appId, only: query.only ?? 'all' };
    const rows = await (after
      ? this.older.execute({ ...filter, givenAt: after[0], id: after[1] })
      : this.newest.execute(filter));
    return toPage(rows, PAGE_SIZE, ({ givenAt, id }) => [givenAt, id]);
  }

  /** Correcting the version tells nobody a second time. */
  markFixed(ownerId: string, appId: string, feedbackId: string, version: string) {
    return this.database.transaction(async (tx) => {
      const feedback = await this.lock(tx, ownerId, appId, feedbackId);
      const { author, partnershipId } = feedback;
      const fixedAt = feedback.fixedAt ?? this.clock.now();
      await tx
        .insert(fixes)
        .values({ feedbackId, appId, version, fixedAt })
        .onConflictDoUpdate({ target: fixes.feedbackId, set: { version } });

      const isReachable = and(eq(users.id, author.id), noBlockBetween(ownerId, author.id));
      if (!feedback.fixedAt && (await tx.$count(users, isReachable))) {
        await this.notifier.notify(tx, {
          userId: author.id,
          type: 'feedback_fixed',
          actorId: ownerId,
          partnershipId,
          feedbackId,
        });
      }
      return { ...feedback, fixedIn: version, fixedAt };
    });
  }

  reopen(ownerId: string, appId: string, feedbackId: string) {
    return this.database.transaction(async (tx) => {
      const feedback = await this.lock(tx, ownerId, appId, feedbackId);
      await tx.delete(fixes).where(eq(fixes.feedbackId, feedbackId));
      this.changes.tell(tx, [feedback.author.id], ['notifications']);
      return { ...feedback, fixedIn: null, fixedAt: null };
    });
  }

  private async lock(tx: Tx, ownerId: string, appId: string, feedbackId: string) {
    await this.ownApps.lock(tx, ownerId, appId);
    const [feedback] = await selectFeedback(tx, sql`id = ${feedbackId}`, 1).execute({ appId });
    if (!feedback) throw ApiError.notFound('That feedback could not be found.');
    this.changes.tell(tx, [ownerId], ['evidence']);
    return feedback;
  }
}
