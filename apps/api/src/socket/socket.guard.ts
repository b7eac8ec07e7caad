import { Injectable } from '@nestjs/common';
import { signInsEnded } from '../auth/sign-ins.service';
import { StandingService } from '../auth/standing.service';
import { type Bearer, TokenService } from '../auth/token.service';
import { Events } from '../events/events';
import { Jobs } from '../jobs/jobs';
import { Log } from '../logging/log';
import { CLOSE } from './connection';
import { FloodLimit } from './flood-limit';
import { Sockets } from './sockets';

const SOCKETS_PER_CHECK = 500;

export type Verdict = { bearer: Bearer; isNamed: boolean } | { closeCode: number };

/** Decides who may open a socket, and closes those whose sign-in no longer stands. */
@Injectable()
export class SocketGuard {
  /** Being looked up. A sign-out takes them from here, since the lookup may have just missed it. */
  private readonly arriving = new Set<Bearer>();

  constructor(
    private readonly tokens: TokenService,
    private readonly standing: StandingService,
    private readonly sockets: Sockets,
    private readonly flood: FloodLimit,
    private readonly events: Events,
    private readonly log: Log,
    jobs: Jobs,
  ) {
    events.on(signInsEnded, ({ userId, signInId }) => this.closeEnded(userId, signInId));
    jobs.register('close expired and suspended sockets', () => this.closeLapsed());
  }

  async judge(token: string): Promise<Verdict> {
    const bearer = this.tokens.readAccessToken(token);
    if (!bearer) return { closeCode: CLOSE.unauthorized };
    if (!this.flood.allows(bearer.userId)) return { closeCode: CLOSE.tryLater };

    this.arriving.add(bearer);
    try {
      const standing = await this.standing.check(bearer);
      if (!standing || !this.arriving.has(bearer)) return { closeCode: CLOSE.unauthorized };
      return this.events.isListening ? { bearer, ...standing } : { closeCode: CLOSE.restarting };
    } catch (error) {
      this.log.error('A socket’s sign-in could not be checked', error);
      return { closeCode: CLOSE.tryLater };
    } finally {
      this.arriving.delete(bearer);
    }
  }

  private closeEnded(userId: string, signInId?: string): void {
    const hasEnded = (bearer: Bearer) =>
      signInId ? bearer.signInId === signInId : bearer.userId === userId;
    for (const bearer of this.arriving) {
      if (hasEnded(bearer)) this.arriving.delete(bearer);
    }
    for (const connection of this.sockets.of(userId)) {
      if (hasEnded(connection.bearer)) connection.close(CLOSE.unauthorized);
    }
  }

  /** The operator suspends in the database, which sends no event. */
  private async closeLapsed(): Promise<void> {
    const unchecked = this.sockets.all();
    for (const connection of unchecked) connection.closeIfExpired();
    while (unchecked.length > 0) {
      const batch = unchecked.splice(0, SOCKETS_PER_CHECK);
      const standing = await this.standing.checkMany(batch.map(({ bearer }) => bearer.signInId));
      for (const connection of batch) {
        if (!standing.has(connection.bearer.signInId)) connection.close(CLOSE.unauthorized);
      }
    }
  }
}
