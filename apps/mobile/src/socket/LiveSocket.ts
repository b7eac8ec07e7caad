import { SOCKET_UNAUTHORIZED, type ClientFrame, type ServerFrame } from '@turnabout/shared';
import { ApiError } from '../api/ApiError';
import type { Session } from '../api/Session';
import { backoffMs } from '../platform/backoff';
import { SocketLine, type RawSocket } from './SocketLine';

const ECHO_DEADLINE_MS = 10_000;

type Surroundings = {
  connect: (accessToken: string) => RawSocket;
  session: Pick<Session, 'freshToken' | 'replace'>;
};

type SendFrame = Extract<ClientFrame, { type: 'send' }>;
type MessageFrame = Extract<ServerFrame, { type: 'message' }>;

const listen = <Listener>(listeners: Set<Listener>, listener: Listener) => {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
};

/** The signed-in user's socket, which connects again for as long as it is started. */
export class LiveSocket {
  private readonly frameListeners = new Set<(frame: ServerFrame) => void>();
  private readonly openListeners = new Set<() => void>();
  private readonly lossListeners = new Set<() => void>();

  /** The current try. Whatever an earlier one still hears is ignored. */
  private attempt?: { line?: SocketLine; isOpen: boolean };
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  /** The last token that the server refused, however fresh it looks from here. */
  private spentToken?: string;

  constructor(private readonly surroundings: Surroundings) {}

  start(): void {
    this.failures = 0;
    void this.connect();
  }

  stop(): void {
    this.hangUp();
    this.attempt = undefined;
  }

  /** Starts afresh at once, since the connection may not have outlived a sleep or a new network. */
  reconnect(): void {
    if (this.attempt) this.start();
  }

  /** Cuts a backoff short, and leaves a connection alone. */
  wake(): void {
    if (this.retryTimer !== undefined) this.reconnect();
  }

  /** For frames that may be lost, such as typing. Says whether the socket was open. */
  send(frame: ClientFrame): boolean {
    const line = this.attempt?.isOpen ? this.attempt.line : undefined;
    line?.send(frame);
    return line !== undefined;
  }

  /** Sends a message. Only the server's echo resolves it; all else is an `ApiError`. */
  deliver(frame: SendFrame): Promise<MessageFrame> {
    const stops: (() => void)[] = [];
    return new Promise<MessageFrame>((resolve, reject) => {
      const giveUp = () => reject(ApiError.offline());
      const onAnswer = (answer: ServerFrame) => {
        if (answer.type === 'message' && answer.clientId === frame.clientId) resolve(answer);
        if (answer.type === 'error' && answer.clientId === frame.clientId) {
          reject(new ApiError(answer.retryable ? 'retryable' : 'refused', answer));
        }
      };
      const deadline = setTimeout(giveUp, ECHO_DEADLINE_MS);
      stops.push(() => clearTimeout(deadline), this.onFrame(onAnswer), this.onLoss(giveUp));
      if (!this.send(frame)) giveUp();
    }).finally(() => stops.forEach((stop) => stop()));
  }

  onFrame(listener: (frame: ServerFrame) => void): () => void {
    return listen(this.frameListeners, listener);
  }

  /** The server has accepted a connection. Frames from before it were missed. */
  onOpen(listener: () => void): () => void {
    return listen(this.openListeners, listener);
  }

  onLoss(listener: () => void): () => void {
    return listen(this.lossListeners, listener);
  }

  private async connect(): Promise<void> {
    this.hangUp();
    const attempt: typeof this.attempt = { isOpen: false };
    this.attempt = attempt;
    const { session, connect } = this.surroundings;
    try {
      const held = await session.freshToken();
      const token = held === this.spentToken ? await session.replace(held) : held;
      if (attempt !== this.attempt) return;
      attempt.line = new SocketLine(connect(token), {
        onFrame: (frame) => this.receive(frame),
        onLost: (code) => {
          if (code === SOCKET_UNAUTHORIZED) this.spentToken = token;
          this.retryLater();
        },
      });
    } catch {
      if (attempt === this.attempt) this.retryLater();
    }
  }

  private receive(frame: ServerFrame): void {
    // The server checks the token after the handshake, so its first frame is the real opening.
    if (this.attempt?.isOpen === false) {
      this.attempt.isOpen = true;
      this.openListeners.forEach((listener) => listener());
    } else {
      // Not at the opening: a server that accepts and then drops each socket gets a backoff too.
      this.failures = 0;
    }
    this.frameListeners.forEach((listener) => listener(frame));
  }

  private retryLater(): void {
    this.hangUp();
    this.failures += 1;
    this.retryTimer = setTimeout(() => void this.connect(), backoffMs(this.failures));
  }

  private hangUp(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    this.attempt?.line?.hangUp();
    if (!this.attempt?.isOpen) return;
    this.attempt.isOpen = false;
    this.lossListeners.forEach((listener) => listener());
  }
}
