import type { Writable } from 'node:stream';
import { SOCKET_UNAUTHORIZED } from '@turnabout/shared';
import type { WebSocket } from 'ws';
import type { Bearer } from '../auth/token.service';
import type { Clock } from '../clock/clock';

const MAX_WAITING_FRAMES = 64;
const MAX_UNREAD_BYTES = 1024 * 1024;

export const CLOSE = {
  unauthorized: SOCKET_UNAUTHORIZED,
  tooManySockets: 1008,
  /** Frames may have been missed: reconnect and catch up. */
  restarting: 1012,
  tryLater: 1013,
} as const;

/** One signed-in socket. It lasts no longer than its token, which also clears away dead peers. */
export class Connection {
  private queue = Promise.resolve();
  private waiting = 0;
  private isDismissed = false;

  constructor(
    private readonly socket: WebSocket,
    private readonly wire: Writable,
    private readonly clock: Clock,
    readonly bearer: Bearer,
    public isNamed: boolean,
  ) {
    socket.on('ping', () => this.dropIfNotReading());
  }

  /** Runs tasks one at a time. While many wait the socket is not read, which slows its sender. */
  enqueue(task: () => Promise<void>): void {
    this.waiting += 1;
    if (this.waiting === MAX_WAITING_FRAMES) this.socket.pause();
    this.queue = this.queue.then(async () => {
      this.closeIfExpired();
      if (!this.isDismissed) await task();
      this.waiting -= 1;
      if (this.waiting === 0 && this.socket.isPaused) this.socket.resume();
    });
  }

  send(text: string): void {
    this.closeIfExpired();
    if (this.socket.readyState !== this.socket.OPEN) return;
    if (this.wire.writableCorked === 0) {
      // One message causes several frames, which then leave in one write.
      this.wire.cork();
      setImmediate(() => this.wire.uncork());
    }
    this.socket.send(text);
    this.dropIfNotReading();
  }

  /** Frames that still wait are dropped. When it is the client that closes, they are handled. */
  close(code: number): void {
    this.isDismissed = true;
    this.socket.close(code);
  }

  closeIfExpired(): void {
    if (this.bearer.expiresAt <= this.clock.now()) this.close(CLOSE.unauthorized);
  }

  private dropIfNotReading(): void {
    if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) this.socket.terminate();
  }
}
