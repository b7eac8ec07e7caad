import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../clock/clock';
import type { Tx } from '../db/database';
import { apps, images } from '../db/schema';
import { ImageLibrary } from '../images/image.library';
import { isOwnedBy } from './app.visibility';
import { type AppRow, OwnApps } from './own-apps';

const EMPTIED = {
  name: '',
  packageName: '',
  testLink: '',
  description: '',
  iconId: null,
  status: 'unlisted',
  admission: 'email_list',
  groupLink: null,
  instructions: null,
  needs: {},
  boostUntil: null,
  boostedAt: null,
} satisfies Partial<AppRow>;

/** Empties apps. Their rows stay, since past partnerships and purchases point at them. */
@Injectable()
export class AppEraser {
  constructor(
    private readonly clock: Clock,
    private readonly library: ImageLibrary,
    private readonly ownApps: OwnApps,
  ) {}

  /** The caller has locked the app and closed its partnerships. */
  async erase(tx: Tx, app: AppRow): Promise<void> {
    await this.ownApps.write(tx, app, { ...EMPTIED, deletedAt: this.clock.now() });
    if (app.iconId) await this.library.discard(tx, eq(images.id, app.iconId));
  }

  async eraseAllOf(tx: Tx, ownerId: string): Promise<void> {
    const owned = await tx.select().from(apps).where(isOwnedBy(ownerId)).for('no key update');
    for (const app of owned) await this.erase(tx, app);
  }
}
