import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { Database } from '../db/database';
import type { Db } from '../db/driver';
import { notifications, users } from '../db/schema';
import { Events } from '../events/events';
import { decodeCursor, timeAndId, toPage } from '../http/cursor';
import { Sockets } from '../socket/sockets';
import { notified } from './notifier';

const PAGE_SIZE = 50;

function selectMine(db: Db, which?: SQL) {
  return db
    .select({
      ...getTableColumns(notifications),
      actor: { id: users.id, displayName: users.displayName },
    })
    .from(notifications)
    .leftJoin(users, eq(users.id, notifications.actorId))
    .where(and(eq(notifications.userId, sql.placeholder('userId')), which))
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(PAGE_SIZE + 1);
}

/** Gets notifications to their user: as a list, and as a frame when one is made. */
@Injectable()
export class NotificationsService {
  private readonly newest;
  private readonly older;
  private readonly byId;

  constructor(
    { db }: Database,
    events: Events,
    private readonly sockets: Sockets,
  ) {
    const id = sql.placeholder('id');
    const place = sql`(${notifications.createdAt}, ${notifications.id})`;
    const isOlder = sql`${place} < (${sql.placeholder('createdAt')}, ${id})`;
    this.newest = selectMine(db).prepare('newest_notifications');
    this.older = selectMine(db, isOlder).prepare('older_notifications');
    this.byId = selectMine(db, eq(notifications.id, id)).prepare('notification_by_id');

    events.on(
      notified,
      (event) => this.sendFrame(event.userId, event.id),
      ({ userId }) => `notifications of ${userId}`,
    );
  }

  async list(userId: string, cursor?: string) {
    const after = decodeCursor(cursor, timeAndId);
    const rows = await (after
      ? this.older.execute({ userId, createdAt: after[0], id: after[1] })
      : this.newest.execute({ userId }));
    return toPage(rows, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
  }

  private async sendFrame(userId: string, id: string): Promise<void> {
    if (!this.sockets.has(userId)) return;
    const [notification] = await this.byId.execute({ userId, id });
    if (notification) this.sockets.send([userId], { type: 'notification', notification });
  }
}
