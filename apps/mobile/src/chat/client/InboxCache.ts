import { hashKey, type InfiniteData, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Conversation, endpoints, Message, ReplyOf } from '@turnabout/shared';
import { itemsOf } from '../../offline/paging';
import type { ChatQueries } from './chatQueries';

type Inbox = InfiniteData<ReplyOf<typeof endpoints.getInbox>>;
type Change = (conversation: Conversation) => Partial<Conversation>;

const changeInbox = (inbox: Inbox, id: string, change: Change, totalUnread?: number): Inbox => {
  const before = itemsOf(inbox).find(({ partnershipId }) => partnershipId === id);
  const after = before && { ...before, ...change(before) };
  const step = (after?.unreadCount ?? 0) - (before?.unreadCount ?? 0);
  return {
    ...inbox,
    pages: inbox.pages.map((page) => ({
      ...page,
      items: page.items.map((item) => (after && item.partnershipId === id ? after : item)),
      totalUnread: totalUnread ?? Math.max(page.totalUnread + step, 0),
    })),
  };
};

/** Keeps the cached inbox and conversations in step with the socket, without fetching them again. */
export class InboxCache {
  /** For each query that is being fetched, the changes that its answer may not hold yet. */
  private readonly replays = new Map<string, (() => void)[]>();

  constructor(
    private readonly cache: QueryClient,
    private readonly queries: ChatQueries,
  ) {}

  /** Tells `listener` of each answer from the server, until the returned function is called. */
  watch(listener: (queryKey: QueryKey) => void): () => void {
    this.replays.clear();
    return this.cache.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated') return;
      const { action } = event;
      const query = this.cache.getQueryCache().get(event.query.queryHash);
      if (query?.queryKey[0] !== 'chat') return;

      if (action.type === 'fetch') this.replays.set(query.queryHash, []);
      if (action.type === 'error') this.replays.delete(query.queryHash);
      if (action.type === 'success' && !action.manual) {
        for (const replay of this.replays.get(query.queryHash) ?? []) replay();
        this.replays.delete(query.queryHash);
        listener(query.queryKey);
      }
    });
  }

  list(): Conversation[] {
    const inbox = this.cache.getQueryData(this.queries.inbox.queryKey);
    return inbox ? itemsOf(inbox) : [];
  }

  find(id: string): Conversation | undefined {
    return this.list().find(({ partnershipId }) => partnershipId === id);
  }

  noteMessage({ quote: _, ...message }: Message): void {
    const { partnershipId: id, seq, sentAt } = message;
    this.change(id, ({ lastMessage }) =>
      seq > (lastMessage?.seq ?? 0) ? { lastMessage: message, lastActivityAt: sentAt } : {},
    );
    // It has come up from a page that is not loaded.
    if (!this.find(id))
      void this.cache.invalidateQueries({ queryKey: this.queries.inbox.queryKey });
  }

  /** A change may be applied twice, so it sets values and never steps them. */
  change(id: string, change: Change, totalUnread?: number): void {
    this.edit<Inbox>(this.queries.inbox.queryKey, (inbox) =>
      changeInbox(inbox, id, change, totalUnread),
    );
    this.edit<Conversation>(this.queries.conversation(id).queryKey, (conversation) => ({
      ...conversation,
      ...change(conversation),
    }));
  }

  private edit<Data>(queryKey: QueryKey, change: (data: Data) => Data): void {
    const apply = () => {
      const { data, dataUpdatedAt } = this.cache.getQueryState<Data>(queryKey) ?? {};
      if (data) this.cache.setQueryData(queryKey, change(data), { updatedAt: dataUpdatedAt });
    };
    apply();
    this.replays.get(hashKey(queryKey))?.push(apply);
  }
}
