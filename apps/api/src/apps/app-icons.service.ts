import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database, type Tx } from '../db/database';
import { images } from '../db/schema';
import type { Upload } from '../images/image.intake';
import { ImageLibrary } from '../images/image.library';
import { type AppRow, OwnApps } from './own-apps';

@Injectable()
export class AppIconsService {
  constructor(
    private readonly database: Database,
    private readonly library: ImageLibrary,
    private readonly ownApps: OwnApps,
  ) {}

  async set(ownerId: string, appId: string, upload: Upload) {
    // Decoding is the costly step, so a stranger is turned away before it.
    await this.database.transaction((tx) => this.ownApps.lock(tx, ownerId, appId));
    return this.library.store(ownerId, await upload.prepare('icon'), async (tx, keep) => {
      const app = await this.ownApps.lock(tx, ownerId, appId);
      const [iconId = null] = await keep();
      return this.replace(tx, app, iconId);
    });
  }

  remove(ownerId: string, appId: string) {
    return this.database.transaction(async (tx) =>
      this.replace(tx, await this.ownApps.lock(tx, ownerId, appId), null),
    );
  }

  private async replace(tx: Tx, app: AppRow, iconId: string | null) {
    await this.ownApps.write(tx, app, { iconId });
    if (app.iconId) await this.library.discard(tx, eq(images.id, app.iconId));
    return this.ownApps.read(tx, app.id);
  }
}
