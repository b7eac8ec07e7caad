import { EventEmitter, on, once } from 'node:events';
import {
  type ClientFrame,
  MINUTE_MS,
  type NewMessage,
  type ServerFrame,
  serverFrameSchema,
  SOCKET_PATH,
  SOCKET_UNAUTHORIZED,
} from '@turnabout/shared';
import { WebSocket } from 'ws';
import { localUrlOf } from '../../local-url';
import type { Stage } from './stage';
import { type Credentials, Refusal } from './transport';

const parseFrame = (data: unknown) => serverFrameSchema.parse(JSON.parse(String(data)));

/** One sample's socket. It opens when it is needed, and again with each new token. */
export class Line extends EventEmitter<{ frame: [ServerFrame]; lost: [] }> {
  private current?: { token: string; socket: WebSocket; opened: Promise<unknown> };

  constructor(
    private readonly stage: Stage,
    private readonly credentials: Credentials,
  ) {
    super();
    stage.signal.addEventListener('abort', () => this.current?.socket.terminate());
  }

  async open(): Promise<WebSocket> {
    const token = await this.credentials.accessToken();
    this.stage.signal.throwIfAborted();
    if (this.current?.token !== token) {
      this.current?.socket.close();
      this.current = this.connect(token);
    }
    const { socket, opened } = this.current;
    await opened;
    return socket;
  }

  /** Resolves to the stored message's id. */
  say(message: NewMessage): Promise<string> {
    return this.exchange([{ type: 'send', ...message }], (frame) => {
      if (!('clientId' in frame) || frame.clientId !== message.clientId) return undefined;
      if (frame.type === 'error')
        throw new Refusal('A message', frame.retryable ? 503 : 409, frame);
      return frame.id;
    });
  }

  /** Frames are handled in order, so the pong says that this one has been. */
  async signal(type: 'read' | 'typing', partnershipId: string): Promise<void> {
    await this.exchange([{ type, partnershipId }, { type: 'ping' }], (frame) =>
      frame.type === 'pong' ? frame : undefined,
    );
  }

  private async exchange<Answer>(
    frames: ClientFrame[],
    answerIn: (frame: ServerFrame) => Answer | undefined,
  ): Promise<Answer> {
    const socket = await this.open();
    const arrivals = on(socket, 'message', {
      close: ['close'],
      signal: AbortSignal.timeout(MINUTE_MS),
    });
    for (const frame of frames) socket.send(JSON.stringify(frame));
    for await (const [data] of arrivals) {
      const answer = answerIn(parseFrame(data));
      if (answer !== undefined) return answer;
    }
    throw new Error('The socket closed before the server answered.');
  }

  private connect(token: string) {
    const socket = new WebSocket(`${localUrlOf(this.stage.fastify)}${SOCKET_PATH}?token=${token}`);
    socket.on('message', (data) => this.emit('frame', parseFrame(data)));
    // Every error is followed by a close.
    socket.on('error', () => undefined);
    socket.on('close', (code) => {
      if (code === SOCKET_UNAUTHORIZED) this.credentials.discard(token);
      if (this.current?.socket !== socket) return;
      this.current = undefined;
      this.emit('lost');
    });
    return { token, socket, opened: once(socket, 'open') };
  }
}
