import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { messageSchema, type Message, type ServerFrame } from '@turnabout/shared';
import type { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import type { OutboxKind } from '../../offline/outboxEntry';
import type { LiveSocket } from '../../socket/LiveSocket';
import { createChatQueries, SAVED_THREADS, type ChatApi, type SavedThread } from './chatQueries';
import { InboxCache } from './InboxCache';
import { ReadMarks } from './ReadMarks';
import { Thread } from './Thread';
import { Typing } from './Typing';

const unsentMessageSchema = messageSchema.pick({
  partnershipId: true,
  clientId: true,
  text: true,
  tag: true,
  quote: true,
});
export type UnsentMessage = z.output<typeof unsentMessageSchema>;

type Surroundings = { api: ChatApi; socket: LiveSocket; cache: QueryClient };

/** All of chat that is not drawing. It knows nothing of React, so it also runs in Node. */
export class ChatClient {
  readonly queries;
  readonly inbox;
  readonly reads;
  readonly typing;

  /** A message leaves the outbox once its echo has come, and by then `receive` has shown it. */
  readonly queuedMessage: OutboxKind<UnsentMessage> = {
    name: 'message',
    payload: unsentMessageSchema,
    lane: ({ partnershipId }) => `chat ${partnershipId}`,
    send: ({ quote, ...message }) => {
      const replyTo = quote && { kind: quote.kind, id: quote.id };
      return this.surroundings.socket.deliver({ type: 'send', ...message, replyTo });
    },
  };

  private readonly threads = new Map<string, Thread>();

  constructor(private readonly surroundings: Surroundings) {
    const { api, cache, socket } = surroundings;
    this.queries = createChatQueries(api);
    this.inbox = new InboxCache(cache, this.queries);
    this.reads = new ReadMarks({ cache, socket, queries: this.queries, inbox: this.inbox });
    this.typing = new Typing(socket);
  }

  /** Runs for a signed-in user, until the returned function is called. */
  start(userId: string): () => void {
    const { socket } = this.surroundings;
    const stops = [
      socket.onFrame((frame) => this.hear(frame, userId)),
      socket.onOpen(() => this.reads.repeatUnconfirmed()),
      socket.onLoss(() => this.typing.hideAll()),
      this.inbox.watch((queryKey) => this.followAnswer(queryKey)),
      () => this.typing.hideAll(),
      () => this.threads.clear(),
    ];
    this.threads.clear();
    return () => stops.forEach((stop) => stop());
  }

  thread(id: string): Thread {
    const { api } = this.surroundings;
    const thread: Thread =
      this.threads.get(id) ??
      new Thread({
        saved: this.saved(id),
        // A page that lands after a sign-out must not reach the next user's cache.
        save: (latest) => this.threads.get(id) === thread && this.save(id, latest),
        fetchPage: async (upToSeq) =>
          (await api.listMessages({ params: { id }, query: { upToSeq } })).items,
      });
    this.threads.set(id, thread);
    return thread;
  }

  saved(id: string): SavedThread | undefined {
    return this.surroundings.cache.getQueryData(this.queries.savedThread(id).queryKey);
  }

  private hear(frame: ServerFrame, userId: string): void {
    if (!('partnershipId' in frame)) return;
    const id = frame.partnershipId;
    switch (frame.type) {
      case 'message': {
        this.receive(messageSchema.parse(frame), userId);
        return;
      }
      case 'tagged':
        return void this.thread(id).retag(frame);
      case 'typing': {
        this.typing.show(id);
        return;
      }
      case 'seen': {
        this.inbox.change(id, ({ seenSeq }) => ({
          seenSeq: Math.max(seenSeq, frame.upToSeq),
        }));
        return;
      }
      case 'unread': {
        const { readSeq, unreadCount, totalUnread } = frame;
        this.inbox.change(id, () => ({ readSeq, unreadCount }), totalUnread);
        this.reads.confirm(id, readSeq);
        return;
      }
    }
  }

  private receive(message: Message, userId: string): void {
    const id = message.partnershipId;
    this.thread(id).receive(message);
    this.inbox.noteMessage(message);
    if (message.senderId === userId) this.typing.noteOwnMessage(id);
    else this.typing.hide(id);
  }

  private followAnswer([, kind, id]: QueryKey): void {
    if (kind === 'inbox') this.followInbox();
    if (kind === 'conversation' && typeof id === 'string') {
      const conversation = this.surroundings.cache.getQueryData(
        this.queries.conversation(id).queryKey,
      );
      if (conversation) void this.thread(id).follow(conversation);
    }
    this.reads.repeatUnconfirmed();
  }

  /** Unread and saved threads are brought up to date unopened, so that they can be read offline. */
  private followInbox(): void {
    for (const conversation of this.inbox.list()) {
      const { partnershipId: id, unreadCount } = conversation;
      if (unreadCount > 0 || this.saved(id)) void this.thread(id).follow(conversation);
    }
    // A copy that the inbox no longer vouches for might hold words that have since been erased.
    this.surroundings.cache.removeQueries({
      queryKey: SAVED_THREADS,
      predicate: ({ queryKey }) => !this.inbox.find(String(queryKey.at(-1))),
    });
  }

  private save(id: string, thread: SavedThread): void {
    const before = this.saved(id);
    if (before?.revision === thread.revision && shallow(before.messages, thread.messages)) return;
    this.surroundings.cache.setQueryData(this.queries.savedThread(id).queryKey, thread);
  }
}
