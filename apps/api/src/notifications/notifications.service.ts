import { Injectable } from '@nestjs/common';
import { type endpoints, type InputOf, UNSEEN_PAGE_SIZE } from '@turnabout/shared';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { Database } from '../db/database';
import type { Db } from '../db/driver';
import { fixedLimit } from '../db/fixed-limit';
import { given } from '../db/given';
import { notifications } from '../db/schema';
import { Events } from '../events/events';
import { inBatches } from '../events/in-batches';
import { decodeCursor, timeAndId, toPage } from '../http/cursor';
import { Sockets } from '../socket/sockets';
import { selectNotifications } from './notification.query';
import { notified } from './notifier';

const PAGE_SIZE = 50;

const { placeholder } = sql;
const isMine = eq(notifications.userId, placeholder('userId'));
const isOlder = sql`(${notifications.createdAt}, ${notifications.id})
  < (${placeholder('createdAt')}, ${placeholder('id')})`;

function prepareList(db: Db, name: string, size: number, which?: SQL) {
  const idsAfter = (after?: SQL) => sql`array(
    select ${notifications.id} from ${notifications} where ${and(isMine, which, after)}
    order by ${notifications.createdAt} desc, ${notifications.id} desc
    ${fixedLimit(size + 1)}
  )`;
  const page = (after?: SQL) =>
    selectNotifications(db, sql`${notifications.id} = any(${idsAfter(after)})`);
  return {
    size,
    newest: page().prepare(`newest_${name}`),
    older: page(isOlder).prepare(`older_${name}`),
  };
}

/** Gets notifications to their user: as a list, and as a frame when one is made. */
@Injectable()
export class NotificationsService {
  private readonly lists;
  private readonly byId;

  constructor(
    { db }: Database,
    private readonly sockets: Sockets,
    events: Events,
  ) {
    this.lists = {
      all: prepareList(db, 'notifications', PAGE_SIZE),
      unseen: prepareList(
        db,
        'unseen_notifications',
        UNSEEN_PAGE_SIZE,
        isNull(notifications.seenAt),
      ),
    };
    const isWanted = sql`${notifications.id} = any(${given('ids', 'uuid[]')})`;
    this.byId = selectNotifications(db, isWanted).prepare('notifications_by_id');

    const enqueue = inBatches((ids: string[]) => this.sendFrames(ids));
    events.on(notified, ({ userId, id }) => sockets.has(userId) && enqueue(id));
  }

  async list(userId: string, query: InputOf<typeof endpoints.listNotifications>['query']) {
    const { size, newest, older } = this.lists[query.only ?? 'all'];
    const after = decodeCursor(query.cursor, timeAndId);
    const rows = await (after
      ? older.execute({ userId, createdAt: after[0], id: after[1] })
      : newest.execute({ userId }));
    return toPage(rows, size, ({ createdAt, id }) => [createdAt, id]);
  }

  private async sendFrames(ids: string[]): Promise<void> {
    const newestFirst = await this.byId.execute({ ids });
    for (const notification of newestFirst.toReversed()) {
      this.sockets.send([notification.userId], { type: 'notification', notification });
    }
  }
}
