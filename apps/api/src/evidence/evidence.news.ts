import { Injectable } from '@nestjs/common';
import type { NotificationType } from '@turnabout/shared';
import type { Tx } from '../db/database';
import { Changes } from '../events/changes';
import { Notifier } from '../notifications/notifier';

@Injectable()
export class EvidenceNews {
  constructor(
    private readonly notifier: Notifier,
    private readonly changes: Changes,
  ) {}

  /** Notifies the partner of what the actor did, and refreshes the screens of both. */
  async tell(
    tx: Tx,
    type: NotificationType,
    { id: evidenceId, partnershipId }: { id: string; partnershipId: string },
    actorId: string,
    partnerId: string,
  ): Promise<void> {
    await this.notifier.notify(tx, { userId: partnerId, type, actorId, partnershipId, evidenceId });
    this.changes.tell(tx, [actorId, partnerId], ['evidence']);
  }
}
