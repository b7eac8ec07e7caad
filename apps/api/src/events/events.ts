import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { Database, EVENT_CHANNEL, type Tx } from '../db/database';
import { Log } from '../logging/log';

export interface EventKind<T> {
  name: string;
  schema: z.ZodType<T>;
}

/** An event holds ids, never text: it must stay under 8,000 bytes, and it only wakes sockets. */
export function defineEvent<T>(name: string, schema: z.ZodType<T>): EventKind<T> {
  return { name, schema };
}

/**
 * An expression that publishes an event for each row that it is selected or returned with, for a
 * write that is one statement and so needs no transaction.
 */
export function publishing<T>(kind: EventKind<T>, data: Record<keyof T & string, SQLWrapper>): SQL {
  const pairs = Object.entries<SQLWrapper>(data).map(([key, value]) => sql`${key}::text, ${value}`);
  const event = sql`json_build_array(${kind.name}::text, json_build_object(${sql.join(pairs, sql`, `)}))`;
  return sql`pg_notify(${EVENT_CHANNEL}, ${event}::text)`;
}

const envelope = z.tuple([z.string(), z.unknown()]);

/** Carries events from the instance where something happened to every instance, itself included. */
@Injectable()
export class Events implements OnModuleInit, OnModuleDestroy {
  /** False while this instance may be missing events. */
  isListening = false;

  private readonly handlers = new Map<string, ((data: unknown) => void)[]>();
  private readonly lossHandlers: (() => void)[] = [];
  private readonly running = new Map<string | symbol, Promise<void>>();

  constructor(
    private readonly database: Database,
    private readonly log: Log,
  ) {}

  /** Delivered if, and after, the transaction commits. */
  publish<T>(tx: Tx, kind: EventKind<T>, data: T): void {
    tx.announce(JSON.stringify([kind.name, data]));
  }

  /** For what is never stored, such as typing. */
  publishNow<T>(kind: EventKind<T>, data: T): Promise<void> {
    return this.database.announce(JSON.stringify([kind.name, data]));
  }

  /**
   * Handlers run side by side, except that events with the same `orderKey`, of whatever kind, are
   * handled one at a time in the order of their commits.
   */
  on<T>(kind: EventKind<T>, handle: (data: T) => unknown, orderKey?: (data: T) => string): void {
    const handler = (raw: unknown) => {
      const data = kind.schema.parse(raw);
      this.run(orderKey?.(data) ?? Symbol(), kind.name, () => handle(data));
    };
    this.handlers.set(kind.name, [...(this.handlers.get(kind.name) ?? []), handler]);
  }

  onLost(handle: () => void): void {
    this.lossHandlers.push(handle);
  }

  async onModuleInit(): Promise<void> {
    await this.database.listen({
      onPayload: (payload) => this.deliver(payload),
      onLost: (error) => {
        this.isListening = false;
        this.log.error('Stopped hearing events from the database', error);
        for (const handle of this.lossHandlers) handle();
      },
      onResumed: () => {
        this.isListening = true;
        this.log.info('Hearing events from the database again');
      },
    });
    this.isListening = true;
  }

  async onModuleDestroy(): Promise<void> {
    this.isListening = false;
    this.handlers.clear();
    await Promise.all(this.running.values());
  }

  private deliver(payload: string): void {
    try {
      const [name, data] = envelope.parse(JSON.parse(payload));
      for (const handler of this.handlers.get(name) ?? []) handler(data);
    } catch (error) {
      this.log.error('An event could not be read', error);
    }
  }

  private run(key: string | symbol, event: string, task: () => unknown): void {
    const done = (this.running.get(key) ?? Promise.resolve())
      .then(task)
      .catch((error: unknown) => this.log.error('An event was not handled', error, { event }))
      .then(() => {
        if (this.running.get(key) === done) this.running.delete(key);
      });
    this.running.set(key, done);
  }
}
