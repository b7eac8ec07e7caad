import { Injectable } from '@nestjs/common';
import type { AppChanges } from '@turnabout/shared';
import { AppEraser } from '../apps/app.eraser';
import { AppsService } from '../apps/apps.service';
import { OwnApps } from '../apps/own-apps';
import { Database } from '../db/database';
import { eraseFixesOf } from '../feedback/fix.eraser';
import { Swaps } from '../partnerships/swaps';
import { TestEraser } from '../readiness/test.eraser';

/** The changes to an app that reach into its swaps and its test. */
@Injectable()
export class AppChangesService {
  constructor(
    private readonly database: Database,
    private readonly ownApps: OwnApps,
    private readonly apps: AppsService,
    private readonly appEraser: AppEraser,
    private readonly testEraser: TestEraser,
    private readonly swaps: Swaps,
  ) {}

  /** Google Play counts testers for each package name afresh. */
  update(ownerId: string, appId: string, edits: AppChanges) {
    return this.database.transaction(async (tx) => {
      const app = await this.ownApps.lock(tx, ownerId, appId);
      const isNewTest = (edits.packageName ?? app.packageName) !== app.packageName;
      if (isNewTest) await this.swaps.restartTest(tx, appId);
      await this.apps.update(tx, app, edits);
      if (isNewTest) await this.testEraser.eraseTestsOf(tx, [appId]);
      return this.ownApps.read(tx, appId);
    });
  }

  delete(ownerId: string, appId: string) {
    return this.database.transaction(async (tx) => {
      const app = await this.ownApps.lockEvenIfDeleted(tx, ownerId, appId);
      if (!app.deletedAt) {
        await this.swaps.closeForApp(tx, appId);
        await this.appEraser.erase(tx, app);
        await eraseFixesOf(tx, [appId]);
        await this.testEraser.eraseTestsOf(tx, [appId]);
      }
      return this.ownApps.read(tx, appId);
    });
  }
}
