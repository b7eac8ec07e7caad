import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { HOUR_MS } from '@turnabout/shared';
import { and, gt, inArray, isNotNull, lte, type SQL } from 'drizzle-orm';
import { Clock } from '../clock/clock';
import { Database, type Tx } from '../db/database';
import { images } from '../db/schema';
import { ApiError } from '../http/api.error';
import { Jobs } from '../jobs/jobs';
import { Log } from '../logging/log';
import { fileKey, IMAGE_SIZES } from './image.files';
import { ImageStore } from './image.store';
import type { PreparedImage } from './prepare-image';
import { blameStorage } from './storage.error';

const UNCLAIMED_LIFETIME_MS = HOUR_MS;
const SWEEP_BATCH = 50;

/** Keeps rows and files in step. A row comes before its files and goes after them. */
@Injectable()
export class ImageLibrary {
  constructor(
    private readonly database: Database,
    private readonly files: ImageStore,
    private readonly clock: Clock,
    private readonly log: Log,
    jobs: Jobs,
  ) {
    jobs.register('sweep images', () => this.sweep(lte(images.discardAt, this.clock.now())));
  }

  /** `offer`, with a transaction of its own. */
  store<Result>(
    ownerId: string,
    prepared: PreparedImage[],
    work: (tx: Tx, keep: () => Promise<string[]>) => Promise<Result>,
  ): Promise<Result> {
    return this.offer(ownerId, prepared, (keep) =>
      this.database.transaction((tx) => work(tx, () => keep(tx))),
    );
  }

  /**
   * Writes the images, then runs `work`. They stay only if it calls `keep`, which gives their ids,
   * in a transaction that commits. Otherwise they go at once or, after a crash, within the hour.
   */
  async offer<Result>(
    ownerId: string,
    prepared: PreparedImage[],
    work: (keep: (tx: Tx) => Promise<string[]>) => Promise<Result>,
  ): Promise<Result> {
    const staged = prepared.map((image) => ({ ...image, id: randomUUID(), ownerId }));
    const ids = staged.map(({ id }) => id);
    let unclaimed = ids;
    try {
      await this.stage(staged);
      return await work(async (tx) => {
        await this.claim(tx, ids);
        tx.afterCommit(() => (unclaimed = []));
        return ids;
      });
    } finally {
      if (unclaimed.length > 0) {
        await this.sweep(inArray(images.id, unclaimed)).catch((error: unknown) => {
          this.log.error('Unused images were left for the next sweep', error);
        });
      }
    }
  }

  /** They stop being served when `tx` commits, by which time nothing may refer to them. */
  async discard(tx: Tx, which: SQL): Promise<void> {
    await tx.update(images).set({ discardAt: this.clock.now() }).where(which);
    tx.afterCommit(() => this.sweep(which));
  }

  private async stage(staged: (PreparedImage & { id: string; ownerId: string })[]): Promise<void> {
    const createdAt = this.clock.now();
    const discardAt = new Date(createdAt.getTime() + UNCLAIMED_LIFETIME_MS);
    await this.database.db
      .insert(images)
      .values(staged.map((image) => ({ ...image, createdAt, discardAt })));

    const writes = staged.flatMap(({ id, files }) =>
      files.map(({ size, bytes }) => this.files.write(fileKey(id, size), bytes)),
    );
    // A write that finished after the clean-up would leave its file behind.
    await Promise.allSettled(writes);
    await Promise.all(writes).catch(blameStorage);
  }

  private async claim(tx: Tx, ids: string[]): Promise<void> {
    // Well clear of the sweep, which takes no lock.
    const safelyAhead = new Date(this.clock.now().getTime() + UNCLAIMED_LIFETIME_MS / 2);
    const claimed = await tx
      .update(images)
      .set({ discardAt: null })
      .where(and(inArray(images.id, ids), gt(images.discardAt, safelyAhead)))
      .returning({ id: images.id });
    if (claimed.length < ids.length) throw ApiError.unavailable('That took too long. Try again.');
  }

  private async sweep(which: SQL): Promise<void> {
    let swept: number;
    do swept = await this.sweepBatch(which);
    while (swept === SWEEP_BATCH);
  }

  /** In no transaction, or a store that hangs would hold every connection to the database. */
  private async sweepBatch(which: SQL): Promise<number> {
    const { db } = this.database;
    const rows = await db
      .select({ id: images.id })
      .from(images)
      .where(and(isNotNull(images.discardAt), which))
      .limit(SWEEP_BATCH);
    const ids = rows.map(({ id }) => id);
    if (ids.length === 0) return 0;

    await Promise.all(
      ids.flatMap((id) => IMAGE_SIZES.map((size) => this.files.remove(fileKey(id, size)))),
    );
    await db.delete(images).where(inArray(images.id, ids));
    return ids.length;
  }
}
