import 'reflect-metadata';
import type { DynamicModule, Type } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { DestinationStream } from 'pino';
import { AppModule } from './app.module';
import { type Adapters, completeAdapters } from './config/adapters';
import type { Settings } from './config/settings';
import { CoreModule } from './core.module';
import type { DatabaseDriver } from './db/driver';
import { openDatabase } from './db/open-database';
import { createAdapter } from './http/create-adapter';
import { ErrorFilter } from './http/error.filter';
import { Log } from './logging/log';

interface AppOptions {
  settings: Settings;
  /** Used in place of what the settings name. */
  adapters?: Partial<Adapters & { database: DatabaseDriver; logStream: DestinationStream }>;
  modules?: (Type | DynamicModule)[];
}

/** The whole server, migrated and ready to `listen`. Closing it closes its database. */
export async function createApp({
  settings,
  adapters: given = {},
  modules = [],
}: AppOptions): Promise<NestFastifyApplication> {
  const log = new Log(settings.LOG_LEVEL, given.logStream);
  const adapters = await completeAdapters(settings, given);
  const http = await createAdapter(settings, adapters.clock, log);
  const database = await openDatabase(settings, log, given.database);
  const core = CoreModule.with({ ...adapters, settings, database, log });

  try {
    const app = await NestFactory.create<NestFastifyApplication>(
      { module: AppModule, imports: [core, ...modules] },
      http,
      { logger: log.forNest(), bodyParser: false, abortOnError: false },
    );
    return await app.useGlobalFilters(new ErrorFilter(log)).init();
  } catch (error) {
    await database.close();
    throw error;
  }
}
