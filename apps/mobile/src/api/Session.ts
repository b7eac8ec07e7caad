import { tokenPairSchema, type TokenPair } from '@turnabout/shared';
import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { parseJson, type KeyValueStore } from '../platform/keyValueStore';
import { ApiError, hasStatus } from './ApiError';

export const TOKENS_KEY = 'turnabout.tokens';

/** A token this close to its expiry might not last the request. */
const EXPIRY_MARGIN_MS = 30_000;

const claimsSchema = z.object({ sub: z.string(), exp: z.number() });

const signInSchema = tokenPairSchema.transform((tokens) => {
  const { sub, exp } = claimsSchema.parse(jwtDecode(tokens.accessToken));
  return { ...tokens, userId: sub, expiresAt: exp * 1000 };
});
type SignIn = z.output<typeof signInSchema>;

type Surroundings = {
  secrets: Omit<KeyValueStore, 'getAllKeys'>;
  refresh: (refreshToken: string) => Promise<TokenPair>;
  now: () => number;
};

/** The tokens of whoever is signed in on this device. */
export class Session {
  readonly signIn = createStore<SignIn | null>(() => null);

  private renewal?: Promise<string>;

  constructor(private readonly surroundings: Surroundings) {}

  get userId(): string | undefined {
    return this.signIn.getState()?.userId;
  }

  /** Takes over the saved tokens: at start, and when another browser tab changes them. */
  async restore(): Promise<void> {
    this.signIn.setState((await this.readSaved()) ?? null, true);
  }

  async begin(tokens: TokenPair): Promise<void> {
    this.signIn.setState(signInSchema.parse(tokens), true);
    // If they cannot be saved, the sign-in still lasts for as long as the app runs.
    await this.surroundings.secrets
      .setItem(TOKENS_KEY, JSON.stringify(tokens))
      .catch(() => undefined);
  }

  async end(): Promise<void> {
    this.signIn.setState(null, true);
    await this.surroundings.secrets.removeItem(TOKENS_KEY);
  }

  async freshToken(): Promise<string> {
    const signIn = this.signIn.getState();
    if (!signIn) throw ApiError.signedOut();
    return this.isFresh(signIn) ? signIn.accessToken : this.replace(signIn.accessToken);
  }

  /** A token in place of one that no longer works. All who ask at once share one refresh. */
  async replace(spentToken: string): Promise<string> {
    const signIn = this.signIn.getState();
    // A call that one user began must never be repeated as the next.
    if (!signIn || signIn.userId !== jwtDecode(spentToken).sub) throw ApiError.signedOut();
    if (signIn.accessToken !== spentToken) return this.freshToken();

    this.renewal ??= this.renew(signIn).finally(() => {
      this.renewal = undefined;
    });
    return this.renewal;
  }

  /** Makes a call with a token, and once more with a new one if it meets a 401. */
  async authorize<Reply>(call: (accessToken: string) => Promise<Reply>): Promise<Reply> {
    const token = await this.freshToken();
    return call(token).catch(async (error: unknown) => {
      if (!hasStatus(error, 401)) throw error;
      return call(await this.replace(token));
    });
  }

  private async renew(spent: SignIn): Promise<string> {
    // Another browser tab may have refreshed since, and an overtaken token would end the sign-in.
    const saved = await this.readSaved();
    const isOvertaken = saved?.userId === spent.userId && saved.expiresAt >= spent.expiresAt;
    const { refreshToken } = isOvertaken ? saved : spent;

    const tokens = await this.surroundings.refresh(refreshToken).catch((error: unknown) => {
      if (!hasStatus(error, 401)) throw error;
      return undefined;
    });
    if (this.userId !== spent.userId) throw ApiError.signedOut();
    if (!tokens) {
      await this.end();
      throw ApiError.signedOut();
    }
    await this.begin(tokens);
    return tokens.accessToken;
  }

  private isFresh({ expiresAt }: SignIn): boolean {
    return expiresAt - this.surroundings.now() > EXPIRY_MARGIN_MS;
  }

  private async readSaved(): Promise<SignIn | undefined> {
    // The read throws on a phone that was restored from a backup, whose keys did not come along.
    const text = await this.surroundings.secrets.getItem(TOKENS_KEY).catch(() => null);
    return parseJson(signInSchema, text);
  }
}
