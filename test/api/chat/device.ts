import { randomUUID } from 'node:crypto';
import {
  dehydrate,
  hydrate,
  InfiniteQueryObserver,
  QueryClient,
  QueryObserver,
} from '@tanstack/query-core';
import { bindEndpoints, SOCKET_PATH } from '@turnabout/shared';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { ApiError } from '../../../apps/mobile/src/api/ApiError';
import { Session, TOKENS_KEY } from '../../../apps/mobile/src/api/Session';
import { ChatClient } from '../../../apps/mobile/src/chat/client/ChatClient';
import { Outbox } from '../../../apps/mobile/src/offline/Outbox';
import { LiveSocket } from '../../../apps/mobile/src/socket/LiveSocket';
import { httpClient } from '../../support/http-client';

/** A phone that runs the app's own chat client, with one conversation open and a bad network. */
export class Device {
  isOnline = true;
  /** The next frame that this accepts never reaches the app. */
  losesFrame?: (frame) => boolean;
  app;

  private readonly disk = new Map<string, string>();
  private savedCache = {};
  private line?: WebSocket;

  constructor(
    private readonly serverUrl: () => string,
    private readonly partnershipId: string,
    tokens: object,
  ) {
    this.disk.set(TOKENS_KEY, JSON.stringify(tokens));
    onTestFinished(() => this.app?.kill());
  }

  /** Kills the app wherever it has got to, and starts it from what is on the disk. */
  async restart() {
    this.app?.kill();
    let isAlive = true;
    const storage = {
      getAllKeys: async () => [...this.disk.keys()],
      getItem: async (key) => this.disk.get(key) ?? null,
      setItem: async (key, value) => void (isAlive && this.disk.set(key, value)),
      removeItem: async (key) => void (isAlive && this.disk.delete(key)),
    };
    const api = bindEndpoints(async (endpoint, path, request) => {
      if (!isAlive) throw ApiError.offline();
      const call = (token?: string) => this.call(endpoint.method, path, request, token);
      return endpoint.access === 'public' ? call() : session.authorize(call);
    });
    // Its clock is not the server's, so it learns that a token has expired only by being refused.
    const session = new Session({
      secrets: storage,
      now: Date.now,
      refresh: (refreshToken) => api.refresh({ body: { refreshToken } }),
    });
    const socket = new LiveSocket({ session, connect: (token) => this.connect(token) });
    const outbox = new Outbox({ storage, now: Date.now, newId: randomUUID });
    const cache = new QueryClient();
    hydrate(cache, this.savedCache);
    const chat = new ChatClient({ api, socket, cache });

    await session.restore();
    const stops = [
      chat.start(session.userId),
      new InfiniteQueryObserver(cache, chat.queries.inbox).subscribe(() => undefined),
      new QueryObserver(cache, chat.queries.conversation(this.partnershipId)).subscribe(
        () => undefined,
      ),
      socket.onOpen(() => {
        outbox.wake();
        void cache.cancelQueries().then(() => cache.invalidateQueries());
      }),
      () => socket.stop(),
      () => outbox.close(),
      () => (isAlive = false),
    ];
    const thread = chat.thread(this.partnershipId);
    this.app = { chat, thread, outbox, socket, cache, kill: () => stops.forEach((stop) => stop()) };
    await outbox.open(session.userId, [chat.queuedMessage]);
    socket.start();
  }

  saveCache() {
    this.savedCache = JSON.parse(JSON.stringify(dehydrate(this.app.cache)));
  }

  send(text: string) {
    const { partnershipId, app } = this;
    return app.outbox.add(app.chat.queuedMessage, {
      partnershipId,
      clientId: randomUUID(),
      text,
      tag: null,
      quote: null,
    });
  }

  cutSocket() {
    this.line?.terminate();
  }

  /** What the app does when its server answers again. It spares a test the backoff. */
  wake() {
    this.app.socket.wake();
    this.app.outbox.wake();
  }

  get unsent() {
    return this.app.outbox.entries.getState();
  }

  get view() {
    return this.app.thread.view.getState();
  }

  get inbox() {
    return this.app.cache.getQueryData(this.app.chat.queries.inbox.queryKey)?.pages[0];
  }

  private async call(method: string, path: string, { query = {}, body }, token?: string) {
    const client = httpClient(this.serverUrl(), () => token);
    const address = `${path}?${new URLSearchParams(query)}`;
    const reply =
      this.isOnline && (await client[method.toLowerCase()](address, body).catch(() => false));
    if (!reply) throw ApiError.offline();
    if (reply.status < 400) return reply.body;
    throw new ApiError(
      reply.status === 401 || reply.status >= 500 ? 'retryable' : 'refused',
      reply.body,
      reply.status,
    );
  }

  private connect(token: string) {
    const line = new WebSocket(`${this.serverUrl()}${SOCKET_PATH}?token=${token}`);
    this.line = line;
    if (!this.isOnline) line.terminate();
    return {
      send: (text) => line.send(text),
      close: () => line.terminate(),
      addEventListener: (type, listener) =>
        line.addEventListener(type, (event) => {
          if (type === 'message' && this.losesFrame?.(JSON.parse(event.data)))
            this.losesFrame = undefined;
          else listener(event);
        }),
    };
  }
}

export async function startDevice(server: () => { url; signIn }, developer, partnershipId: string) {
  const device = new Device(
    () => server().url,
    partnershipId,
    await server().signIn(developer.email),
  );
  await device.restart();
  return device;
}
