import { Client, type ClientConfig, escapeIdentifier } from 'pg';
import type { Subscriber } from './driver';

const RETRY_MS = 1000;
const PROBE_MS = 10_000;

/** One connection that does nothing but LISTEN, and comes back when it is lost. */
export class PostgresListener {
  private client?: Client;
  private timer?: NodeJS.Timeout;
  private isClosed = false;

  constructor(
    private readonly connection: ClientConfig,
    private readonly channel: string,
    private readonly subscriber: Subscriber,
  ) {}

  async connect(): Promise<void> {
    const client = new Client({
      ...this.connection,
      application_name: 'turnabout listener',
      query_timeout: PROBE_MS,
    });
    const listen = () => client.query(`listen ${escapeIdentifier(this.channel)}`);
    const lose = (error: unknown) => this.lose(client, error);
    client.on('error', lose);
    client.on('notification', ({ payload = '' }) => this.subscriber.onPayload(payload));
    try {
      await client.connect();
      await listen();
    } catch (error) {
      void client.end();
      throw error;
    }
    if (this.isClosed) return client.end();
    this.client = client;
    // A connection that only listens would never notice a peer that has silently gone.
    this.timer = setInterval(() => void listen().catch(lose), PROBE_MS);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.disconnect();
  }

  private async disconnect(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    clearTimeout(this.timer);
    await client?.end();
  }

  private lose(client: Client, error: unknown): void {
    if (client !== this.client) return;
    void this.disconnect();
    this.subscriber.onLost(error);
    this.retry();
  }

  private retry(): void {
    if (this.isClosed) return;
    this.timer = setTimeout(() => {
      this.connect().then(
        () => this.subscriber.onResumed(),
        () => this.retry(),
      );
    }, RETRY_MS);
  }
}
