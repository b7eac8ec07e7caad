import { MINUTE_MS, type TokenPair } from '@turnabout/shared';
import { emailOf, type Handle } from '../cast/people';
import type { Stage } from './stage';
import { type Api, apiFor, type Credentials, Refusal } from './transport';

/** A little under an access token's life. */
const RENEW_AFTER_MS = 14 * MINUTE_MS;

/** One sample's sign-in. Its refresh token is kept in the ledger, so a restart asks for no code. */
export class Session implements Credentials {
  private readonly api: Api;
  private held?: { accessToken: string; renewAt: number };
  private renewing?: Promise<string>;

  constructor(
    private readonly stage: Stage,
    private readonly handle: Handle,
  ) {
    this.api = apiFor(stage.fastify, handle);
  }

  async accessToken(): Promise<string> {
    if (this.held && this.now() < this.held.renewAt) return this.held.accessToken;
    this.renewing ??= this.renew().finally(() => (this.renewing = undefined));
    return this.renewing;
  }

  discard(accessToken: string): void {
    if (this.held?.accessToken === accessToken) this.held = undefined;
  }

  private async renew(): Promise<string> {
    const renewAt = this.now() + RENEW_AFTER_MS;
    const { accessToken, refreshToken } = (await this.refresh()) ?? (await this.signIn());
    await this.stage.ledger.write(`refresh-token:${this.handle}`, refreshToken);
    this.held = { accessToken, renewAt };
    return accessToken;
  }

  private async refresh(): Promise<TokenPair | undefined> {
    // Read every time: another instance may have replaced it, and a stale one ends the sign-in.
    const refreshToken = await this.stage.ledger.read(`refresh-token:${this.handle}`);
    if (!refreshToken) return undefined;
    return this.api.refresh({ body: { refreshToken } }).catch((error: unknown) => {
      if (error instanceof Refusal && error.status === 401) return undefined;
      throw error;
    });
  }

  private async signIn(): Promise<TokenPair> {
    const email = emailOf(this.handle);
    const code = await this.stage.outbox.collectCode(email, () =>
      this.api.requestCode({ body: { email } }),
    );
    return this.api.signIn({ body: { email, code } });
  }

  private now(): number {
    return this.stage.clock.now().getTime();
  }
}
