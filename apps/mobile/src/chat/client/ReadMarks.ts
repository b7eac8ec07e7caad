import type { QueryClient } from '@tanstack/react-query';
import type { LiveSocket } from '../../socket/LiveSocket';
import type { ChatQueries } from './chatQueries';
import type { InboxCache } from './InboxCache';

type Surroundings = {
  cache: QueryClient;
  queries: ChatQueries;
  inbox: InboxCache;
  socket: Pick<LiveSocket, 'send'>;
};

/** How far the user has read. A mark is kept, through restarts too, until the server has it. */
export class ReadMarks {
  constructor(private readonly surroundings: Surroundings) {}

  mark(partnershipId: string, upToSeq: number): void {
    if (upToSeq <= (this.unconfirmed[partnershipId] ?? 0)) return;
    this.unconfirmed = { ...this.unconfirmed, [partnershipId]: upToSeq };
    this.announce(partnershipId, upToSeq);
  }

  confirm(partnershipId: string, readSeq: number): void {
    const { [partnershipId]: marked, ...others } = this.unconfirmed;
    if (marked !== undefined && marked <= readSeq) this.unconfirmed = others;
  }

  repeatUnconfirmed(): void {
    for (const [id, upToSeq] of Object.entries(this.unconfirmed)) this.announce(id, upToSeq);
  }

  private announce(partnershipId: string, upToSeq: number): void {
    const { inbox, socket } = this.surroundings;
    socket.send({ type: 'read', partnershipId, upToSeq });
    // Short of the end, only the server can count what is left.
    inbox.change(partnershipId, ({ lastMessage }) =>
      upToSeq >= (lastMessage?.seq ?? 0) ? { readSeq: upToSeq, unreadCount: 0 } : {},
    );
  }

  private get unconfirmed(): Record<string, number> {
    const { cache, queries } = this.surroundings;
    return cache.getQueryData(queries.unconfirmedReads.queryKey) ?? {};
  }

  private set unconfirmed(marks: Record<string, number>) {
    const { cache, queries } = this.surroundings;
    cache.setQueryData(queries.unconfirmedReads.queryKey, marks);
  }
}
