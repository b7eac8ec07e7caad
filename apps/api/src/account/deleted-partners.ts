import { Injectable } from '@nestjs/common';
import { and, desc, eq, sql } from 'drizzle-orm';
import { Database } from '../db/database';
import { partnerships, users } from '../db/schema';
import { hasMember } from '../partnerships/conditions';

/** Far more than can leave between two syncs of a device whose copies have not yet expired. */
const LATEST = 200;

@Injectable()
export class DeletedPartners {
  private readonly latest;

  constructor({ db }: Database) {
    const { requesterId, recipientId } = partnerships;
    const partnerId = sql`case ${requesterId} when ${sql.placeholder('userId')} then ${recipientId} else ${requesterId} end`;
    // Inlined, because a generic plan cannot match a parameter to the partial index.
    const isDeleted = eq(users.status, 'deleted').inlineParams();
    this.latest = db
      .select({ partnerId: users.id, partnershipId: partnerships.id })
      .from(partnerships)
      .innerJoin(users, eq(users.id, partnerId))
      .where(and(hasMember(sql.placeholder('userId')), isDeleted))
      .orderBy(desc(users.deletedAt))
      .limit(LATEST)
      .prepare('deleted_partners');
  }

  async of(userId: string) {
    return { items: await this.latest.execute({ userId }), nextCursor: null };
  }
}
