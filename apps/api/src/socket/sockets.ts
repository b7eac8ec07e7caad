import { Injectable } from '@nestjs/common';
import { serverFrameSchema } from '@turnabout/shared';
import { z } from 'zod';
import { topicsChanged } from '../events/changes';
import { Events } from '../events/events';
import { CLOSE, type Connection } from './connection';

const MAX_SOCKETS_PER_USER = 20;

export type OutgoingFrame = z.input<typeof serverFrameSchema>;

const outgoingSchema = z.compile(serverFrameSchema);

/** Like a reply, a frame goes out only through its schema. */
export const encodeFrame = (frame: OutgoingFrame) => JSON.stringify(outgoingSchema.parse(frame));

/** The sockets that are open on this instance. To reach a user on any, send from an event. */
@Injectable()
export class Sockets {
  private readonly byUser = new Map<string, Connection[]>();

  constructor(events: Events) {
    events.on(topicsChanged, ({ userIds, topics }) => {
      this.send(userIds, { type: 'changed', topics });
    });
  }

  /** Ask before loading what a frame needs, since every instance hears every event. */
  has(userId: string): boolean {
    return this.byUser.has(userId);
  }

  send(userIds: string[], frame: OutgoingFrame): void {
    const connections = userIds.flatMap((userId) => this.of(userId));
    if (connections.length === 0) return;
    const text = encodeFrame(frame);
    for (const connection of connections) connection.send(text);
  }

  of(userId: string): Connection[] {
    return this.byUser.get(userId) ?? [];
  }

  all(): Connection[] {
    return [...this.byUser.values()].flat();
  }

  /** Over the limit the oldest gives way, as it is the likeliest to be dead already. */
  add(connection: Connection): void {
    const { userId } = connection.bearer;
    const newestFirst = [connection, ...this.of(userId)];
    for (const old of newestFirst.splice(MAX_SOCKETS_PER_USER)) old.close(CLOSE.tooManySockets);
    this.byUser.set(userId, newestFirst);
  }

  remove(connection: Connection): void {
    const { userId } = connection.bearer;
    const others = this.of(userId).filter((other) => other !== connection);
    if (others.length > 0) this.byUser.set(userId, others);
    else this.byUser.delete(userId);
  }
}
