import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Database } from '../db/database';
import { Events } from '../events/events';
import { Log } from '../logging/log';

@Injectable()
export class HealthService {
  private unfinished = 0;

  constructor(
    private readonly database: Database,
    private readonly events: Events,
    private readonly log: Log,
  ) {}

  /** The server is not ready until this start-up work has succeeded. */
  holdUntil(work: Promise<unknown>): void {
    this.unfinished += 1;
    work.then(
      () => (this.unfinished -= 1),
      (error: unknown) => this.log.error('Start-up work failed', error),
    );
  }

  async isReady(): Promise<boolean> {
    if (this.unfinished > 0 || !this.events.isListening) return false;
    return this.database.db.execute(sql`select 1`).then(
      () => true,
      () => false,
    );
  }
}
