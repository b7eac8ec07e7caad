import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { Inject, Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { min } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { Clock } from '../clock/clock';
import { SETTINGS, type Settings } from '../config/settings';
import { Database } from '../db/database';
import { partnerships } from '../db/schema';
import { HealthService } from '../health/health.service';
import { Log } from '../logging/log';
import { Sockets } from '../socket/sockets';

/** Prometheus metrics, on a port of their own so that the public one can never show them. */
@Injectable()
export class MetricsServer implements OnModuleInit, OnModuleDestroy {
  private readonly registry = new Registry();
  private server?: Server;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly host: HttpAdapterHost,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly health: HealthService,
    private readonly sockets: Sockets,
    private readonly log: Log,
  ) {}

  async onModuleInit(): Promise<void> {
    const { METRICS_PORT, METRICS_HOST } = this.settings;
    if (METRICS_PORT === undefined) return;
    const { registry } = this;
    collectDefaultMetrics({ register: registry });
    this.timeCalls();
    this.countErrors();
    this.gauge('turnabout_ready', '1 while /health answers 200', async () =>
      Number(await this.health.isReady()),
    );
    this.gauge('turnabout_sockets', 'Open sockets', () => this.sockets.all().length);
    this.gauge('turnabout_settling_lag_seconds', 'How late the most overdue partnership is', () =>
      this.settlingLag().catch(() => NaN),
    );

    this.server = createServer((_request, response) => {
      registry.metrics().then(
        (text) => response.setHeader('content-type', registry.contentType).end(text),
        () => response.writeHead(500).end(),
      );
    });
    await once(this.server.listen(METRICS_PORT, METRICS_HOST), 'listening');
  }

  onModuleDestroy(): void {
    this.server?.close().closeAllConnections();
  }

  private timeCalls(): void {
    const calls = new Histogram({
      name: 'turnabout_call_seconds',
      help: 'How long calls took',
      labelNames: ['method', 'route', 'status'],
      registers: [this.registry],
    });
    this.host.httpAdapter
      .getInstance<FastifyInstance>()
      .addHook('onResponse', (request, reply, done) => {
        const { method, routeOptions } = request;
        calls.observe(
          { method, route: routeOptions.url ?? 'none', status: reply.statusCode },
          reply.elapsedTime / 1000,
        );
        done();
      });
  }

  private countErrors(): void {
    const errors = new Counter({
      name: 'turnabout_errors_total',
      help: 'Errors in the log, by their message',
      labelNames: ['message'],
      registers: [this.registry],
    });
    this.log.onError = (message) => errors.inc({ message });
  }

  private gauge(name: string, help: string, read: () => number | Promise<number>): void {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers: [this.registry],
      collect: async () => gauge.set(await read()),
    });
  }

  private async settlingLag(): Promise<number> {
    const [next] = await this.database.db
      .select({ at: min(partnerships.settleAt) })
      .from(partnerships);
    return next?.at ? Math.max(0, this.clock.now().getTime() - next.at.getTime()) / 1000 : 0;
  }
}
