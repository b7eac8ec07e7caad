import { Injectable } from '@nestjs/common';
import { CHANGE_TOPICS } from '@turnabout/shared';
import { and, eq, isNull } from 'drizzle-orm';
import { AppEraser } from '../apps/app.eraser';
import { SignInsService } from '../auth/sign-ins.service';
import { Conversations } from '../chat/conversations';
import { Clock } from '../clock/clock';
import { Database, type Tx } from '../db/database';
import { isAmong } from '../db/is-among';
import { images } from '../db/schema';
import { eraseDigestPauseOf } from '../digest/digest.eraser';
import { lockAppsOf } from '../directory/lock-apps';
import { Changes } from '../events/changes';
import { eraseEvidenceOf } from '../evidence/evidence.eraser';
import { eraseFixesOf } from '../feedback/fix.eraser';
import { ImageLibrary } from '../images/image.library';
import { eraseNotificationsOf } from '../notifications/notification.eraser';
import { hasMember } from '../partnerships/conditions';
import { eraseSwapNotesOf } from '../partnerships/partnership.eraser';
import { lockPartnerships, lockUsers, membersOf } from '../partnerships/swap';
import { Swaps } from '../partnerships/swaps';
import { TestEraser } from '../readiness/test.eraser';
import { eraseUser } from '../users/user.eraser';
import { BlocksService } from './blocks.service';

@Injectable()
export class DeletionService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly changes: Changes,
    private readonly signIns: SignInsService,
    private readonly swaps: Swaps,
    private readonly conversations: Conversations,
    private readonly blocks: BlocksService,
    private readonly appEraser: AppEraser,
    private readonly testEraser: TestEraser,
    private readonly library: ImageLibrary,
  ) {}

  deleteAccount(userId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { appIds, everyoneInvolved } = await lockEverythingOf(tx, userId);

      // Before the user's row changes, which a send that holds a conversation's lock may need.
      await this.conversations.eraseMessagesOf(tx, userId);
      await this.swaps.closeForUser(tx, userId);
      await this.signIns.end(tx, { userId });
      await this.appEraser.eraseAllOf(tx, userId);
      await this.blocks.eraseAllOf(tx, userId);
      await eraseUser(tx, userId, this.clock.now());
      await eraseSwapNotesOf(tx, userId);
      await eraseEvidenceOf(tx, userId);
      await eraseFixesOf(tx, appIds);
      await this.testEraser.eraseTestsOf(tx, appIds);
      await this.testEraser.eraseTester(tx, userId);
      await eraseNotificationsOf(tx, userId);
      await eraseDigestPauseOf(tx, userId);
      await this.discardImages(tx, userId);

      this.changes.tell(tx, everyoneInvolved, [...CHANGE_TOPICS]);
    });
  }

  /** An upload that is under way is left alone: it will be refused, and clears up its own files. */
  private async discardImages(tx: Tx, userId: string): Promise<void> {
    const kept = await tx
      .select({ id: images.id })
      .from(images)
      .where(and(eq(images.ownerId, userId), isNull(images.discardAt)));
    const ids = kept.map(({ id }) => id);
    await this.library.discard(tx, isAmong(images.id, ids));
  }
}

/**
 * Every action takes one of these locks, in this order. So one that is under way either finishes
 * first and is erased with the rest, or waits and then finds the account gone.
 */
async function lockEverythingOf(tx: Tx, userId: string) {
  const appIds = (await lockAppsOf(tx, userId)).map(({ id }) => id);
  const members = (await lockPartnerships(tx, hasMember(userId))).flatMap(membersOf);
  await lockUsers(tx, [userId, ...members]);
  return { appIds, everyoneInvolved: members };
}
