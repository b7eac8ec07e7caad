import { Injectable } from '@nestjs/common';
import { AppEraser } from '../apps/app.eraser';
import { OwnApps } from '../apps/own-apps';
import { Database } from '../db/database';
import { Swaps } from '../partnerships/swaps';

@Injectable()
export class AppDeletionService {
  constructor(
    private readonly database: Database,
    private readonly ownApps: OwnApps,
    private readonly eraser: AppEraser,
    private readonly swaps: Swaps,
  ) {}

  delete(ownerId: string, appId: string) {
    return this.database.transaction(async (tx) => {
      const app = await this.ownApps.lockEvenIfDeleted(tx, ownerId, appId);
      if (!app.deletedAt) {
        await this.swaps.closeForApp(tx, appId);
        await this.eraser.erase(tx, app);
      }
      return this.ownApps.read(tx, appId);
    });
  }
}
