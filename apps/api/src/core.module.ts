import { type DynamicModule, Module, type OnApplicationShutdown } from '@nestjs/common';
import { ReceiptChecker } from './billing/receipt-checker';
import { Clock } from './clock/clock';
import type { Adapters } from './config/adapters';
import { SETTINGS, type Settings } from './config/settings';
import { Database } from './db/database';
import { Mailer } from './delivery/mailer';
import { SmsSender } from './delivery/sms-sender';
import { Changes } from './events/changes';
import { Events } from './events/events';
import { ImageStore } from './images/image.store';
import { Jobs } from './jobs/jobs';
import { Log } from './logging/log';

interface Core extends Adapters {
  settings: Settings;
  database: Database;
  log: Log;
}

/** What any feature may inject without importing a module. */
@Module({})
export class CoreModule implements OnApplicationShutdown {
  constructor(private readonly database: Database) {}

  static with(core: Core): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: core.settings },
      { provide: Log, useValue: core.log },
      { provide: Database, useValue: core.database },
      { provide: Clock, useValue: core.clock },
      { provide: Mailer, useValue: core.mailer },
      { provide: SmsSender, useValue: core.sms },
      { provide: ReceiptChecker, useValue: core.billing },
      { provide: ImageStore, useValue: core.images },
      Events,
      Changes,
      Jobs,
    ];
    return { module: CoreModule, global: true, providers, exports: providers };
  }

  onApplicationShutdown(): Promise<void> {
    return this.database.close();
  }
}
