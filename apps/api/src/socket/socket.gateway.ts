import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyAdapter } from '@nestjs/platform-fastify';
import { SOCKET_PATH } from '@turnabout/shared';
import { type WebSocket, WebSocketServer } from 'ws';
import { Clock } from '../clock/clock';
import { Events } from '../events/events';
import { CLOSE, Connection } from './connection';
import { Frames } from './frames';
import { SocketGuard, type Verdict } from './socket.guard';
import { Sockets } from './sockets';

/** Far above the longest message, so that a long paste gets an error frame and not a close. */
const MAX_FRAME_BYTES = 128 * 1024;
const GOODBYE_MS = 1000;

@Injectable()
export class SocketGateway implements OnModuleInit, OnModuleDestroy {
  private readonly server = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_FRAME_BYTES,
  });

  constructor(
    private readonly host: HttpAdapterHost<FastifyAdapter>,
    private readonly guard: SocketGuard,
    private readonly sockets: Sockets,
    private readonly frames: Frames,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.events.onLost(() => this.closeAll());
    this.host.httpAdapter.getHttpServer().on('upgrade', (request, stream, head) => {
      void this.upgrade(request, stream, head);
    });
  }

  onModuleDestroy(): void {
    this.server.close();
    this.closeAll();
    setTimeout(() => {
      for (const socket of this.server.clients) socket.terminate();
    }, GOODBYE_MS).unref();
  }

  /** The token is judged before the handshake ends, so a socket that is open misses no frame. */
  private async upgrade(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    stream.on('error', () => stream.destroy());
    const token = new URLSearchParams(request.url?.split('?')[1]).get('token');
    const verdict = await this.guard.judge(token ?? '');
    this.server.handleUpgrade(request, stream, head, (socket) =>
      this.open(socket, stream, verdict),
    );
  }

  private open(socket: WebSocket, wire: Duplex, verdict: Verdict): void {
    // After a fault in the protocol, ws itself closes the socket with the fitting code.
    socket.on('error', () => undefined);
    if ('closeCode' in verdict) {
      socket.close(verdict.closeCode);
      return;
    }

    const connection = new Connection(socket, wire, this.clock, verdict.bearer, verdict.isNamed);
    this.sockets.add(connection);
    socket.on('close', () => this.sockets.remove(connection));
    socket.on('message', (data: Buffer) => {
      connection.enqueue(() => this.frames.receive(connection, data.toString()));
    });
  }

  private closeAll(): void {
    for (const connection of this.sockets.all()) connection.close(CLOSE.restarting);
  }
}
