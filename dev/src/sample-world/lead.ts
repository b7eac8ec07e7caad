import { Client } from 'pg';

/** Picks one instance to play the samples. Its lock goes with its connection, however it stops. */
export class Lead {
  private client?: Client;
  private isHeld = false;

  constructor(private readonly databaseUrl: string | undefined) {}

  async isMine(): Promise<boolean> {
    // The embedded database admits only one process.
    if (!this.databaseUrl || this.isHeld) return true;
    this.client ??= await this.connect(this.databaseUrl);
    const { rows } = await this.client.query<{ isHeld: boolean }>(
      `select pg_try_advisory_lock(hashtext('turnabout sample world')) as "isHeld"`,
    );
    this.isHeld = rows[0]?.isHeld ?? false;
    return this.isHeld;
  }

  async giveUp(): Promise<void> {
    await this.client?.end();
  }

  private async connect(connectionString: string): Promise<Client> {
    const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
    client.on('error', () => {
      if (this.client !== client) return;
      this.client = undefined;
      this.isHeld = false;
    });
    await client.connect();
    return client;
  }
}
