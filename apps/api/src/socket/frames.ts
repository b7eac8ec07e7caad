import { Injectable } from '@nestjs/common';
import { type ClientFrame, clientFrameSchema } from '@turnabout/shared';
import { z } from 'zod';
import { nameRequired, StandingService } from '../auth/standing.service';
import { ApiError } from '../http/api.error';
import { parseInput } from '../http/parse-input';
import { toApiError } from '../http/to-api-error';
import { Log } from '../logging/log';
import type { Connection } from './connection';
import { FloodLimit } from './flood-limit';
import { encodeFrame, type OutgoingFrame } from './sockets';

type FrameType = ClientFrame['type'];
export type FrameOf<Type extends FrameType> = Extract<ClientFrame, { type: Type }>;

export interface FrameSender {
  userId: string;
  /** Answers on the socket that the frame came by. */
  reply: (frame: OutgoingFrame) => void;
}

type Handler<Frame> = (frame: Frame, sender: FrameSender) => unknown;

/** Even a frame that is refused is answered under the clientId that it came with. */
const labelled = z.object({ clientId: z.string().max(100) });

/** Checks each frame that a client sends, and hands it to the feature that asked for its type. */
@Injectable()
export class Frames {
  private readonly handlers = new Map<FrameType, Handler<ClientFrame>>();

  constructor(
    private readonly flood: FloodLimit,
    private readonly standing: StandingService,
    private readonly log: Log,
  ) {
    this.on('ping', (_frame, { reply }) => reply({ type: 'pong' }));
  }

  /** A socket's frames are handled one at a time. What `handle` throws becomes an error frame. */
  on<Type extends FrameType>(type: Type, handle: Handler<FrameOf<Type>>): void {
    const fits = (frame: ClientFrame): frame is FrameOf<Type> => frame.type === type;
    this.handlers.set(type, (frame, sender) => fits(frame) && handle(frame, sender));
  }

  async receive(connection: Connection, text: string): Promise<void> {
    const { userId } = connection.bearer;
    const reply = (frame: OutgoingFrame) => connection.send(encodeFrame(frame));
    const json = readJson(text);
    try {
      if (!this.flood.allows(userId)) throw ApiError.tooOften();
      const frame = parseInput(clientFrameSchema, json);
      if (frame.type !== 'ping' && !connection.isNamed) await this.requireName(connection);
      const handle = this.handlers.get(frame.type);
      if (!handle) throw new Error(`No feature handles ${frame.type} frames`);
      await handle(frame, { userId, reply });
    } catch (thrown) {
      const { code, message, isRetryable } = toApiError(thrown, this.log, { userId });
      const clientId = labelled.safeParse(json).data?.clientId;
      reply({ type: 'error', clientId, code, message, retryable: isRetryable });
    }
  }

  /** The name may have been set since the socket opened. */
  private async requireName(connection: Connection): Promise<void> {
    const standing = await this.standing.check(connection.bearer);
    if (!standing?.isNamed) throw nameRequired();
    connection.isNamed = true;
  }
}

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
