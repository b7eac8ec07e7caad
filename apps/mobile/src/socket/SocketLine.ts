import { serverFrameSchema, type ClientFrame, type ServerFrame } from '@turnabout/shared';
import { parseJson } from '../platform/keyValueStore';

const QUIET_MS = 25_000;
const ANSWER_DEADLINE_MS = 10_000;

export type RawSocket = Pick<WebSocket, 'send' | 'close' | 'addEventListener'>;

type Listener = {
  onFrame: (frame: ServerFrame) => void;
  onLost: (closeCode?: number) => void;
};

/** One connection. After sleep a socket can look open and be dead, so silence counts as loss. */
export class SocketLine {
  private timer?: ReturnType<typeof setTimeout>;
  private listener?: Listener;

  constructor(
    private readonly socket: RawSocket,
    listener: Listener,
  ) {
    this.listener = listener;
    socket.addEventListener('open', () => this.ping());
    socket.addEventListener('message', ({ data }) => this.receive(String(data)));
    socket.addEventListener('close', ({ code }) => this.lose(code));
    socket.addEventListener('error', () => this.lose());
    this.after(ANSWER_DEADLINE_MS, () => this.lose());
  }

  send(frame: ClientFrame): void {
    this.socket.send(JSON.stringify(frame));
  }

  /** Closes it without a word to the listener. */
  hangUp(): void {
    if (!this.listener) return;
    this.listener = undefined;
    clearTimeout(this.timer);
    this.socket.close();
  }

  private ping(): void {
    if (!this.listener) return;
    this.after(ANSWER_DEADLINE_MS, () => this.lose());
    this.send({ type: 'ping' });
  }

  private receive(text: string): void {
    if (!this.listener) return;
    this.after(QUIET_MS, () => this.ping());
    // A newer server may send frames that this release does not know.
    const frame = parseJson(serverFrameSchema, text);
    if (frame) this.listener.onFrame(frame);
  }

  private lose(closeCode?: number): void {
    const { listener } = this;
    this.hangUp();
    listener?.onLost(closeCode);
  }

  private after(ms: number, act: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(act, ms);
  }
}
