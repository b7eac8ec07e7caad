import { Injectable } from '@nestjs/common';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { Clock } from '../clock/clock';
import { Database } from '../db/database';
import type { Db } from '../db/driver';
import { evidence, partnerships } from '../db/schema';
import { decodeCursor, timeAndId, toPage } from '../http/cursor';
import { hasMember } from '../partnerships/conditions';
import { noSuchPartnership } from '../partnerships/swaps';
import { evidenceColumns, toEvidence } from './evidence.view';

const PAGE_SIZE = 100;

@Injectable()
export class EvidenceReader {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async requireMember(userId: string, partnershipId: string): Promise<void> {
    const isMine = and(eq(partnerships.id, partnershipId), hasMember(userId));
    if ((await this.database.db.$count(partnerships, isMine)) === 0) throw noSuchPartnership();
  }

  async list(userId: string, partnershipId: string, cursor?: string) {
    const before = decodeCursor(cursor, timeAndId);
    await this.requireMember(userId, partnershipId);
    const rows = await this.select(
      and(
        eq(evidence.partnershipId, partnershipId),
        before && sql`(${evidence.submittedAt}, ${evidence.id}) < (${before[0]}, ${before[1]})`,
      ),
    );
    return toPage(rows, PAGE_SIZE, ({ submittedAt, id }) => [submittedAt, id]);
  }

  /** The caller checks who may see it. */
  async get(id: string, db?: Db) {
    const [found] = await this.select(eq(evidence.id, id), db);
    // The same answer that a stranger gets, so that neither tells what exists.
    if (!found) throw noSuchPartnership();
    return found;
  }

  async findSent(testerId: string, clientId: string | undefined, db?: Db) {
    if (clientId === undefined) return undefined;
    const isRepeat = and(eq(evidence.testerId, testerId), eq(evidence.clientId, clientId));
    return (await this.select(isRepeat, db))[0];
  }

  private async select(which: SQL | undefined, db = this.database.db) {
    const rows = await db
      .select(evidenceColumns)
      .from(evidence)
      .where(which)
      .orderBy(desc(evidence.submittedAt), desc(evidence.id))
      .limit(PAGE_SIZE + 1);
    const now = this.clock.now();
    return rows.map((row) => toEvidence(row, now));
  }
}
