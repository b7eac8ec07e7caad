import { Module, type DynamicModule } from '@nestjs/common';
import { MovableClock } from '../clock/movable.clock';
import { Outbox } from '../outbox/outbox';
import { DevController } from './dev.controller';
import { PageController } from './page.controller';
import { ReceiptsController } from './receipts.controller';

@Module({ controllers: [DevController, PageController, ReceiptsController] })
export class DevModule {
  static with({ clock, outbox }: { clock: MovableClock; outbox: Outbox }): DynamicModule {
    return {
      module: DevModule,
      providers: [
        { provide: MovableClock, useValue: clock },
        { provide: Outbox, useValue: outbox },
      ],
    };
  }
}
