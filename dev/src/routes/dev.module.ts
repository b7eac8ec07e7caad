import { Module, type DynamicModule } from '@nestjs/common';
import { MovableClock } from '../clock/movable.clock';
import { TimeTravel } from '../clock/time-travel';
import { Outbox } from '../outbox/outbox';
import { Ledger } from '../sample-world/ledger';
import { SampleWorld } from '../sample-world/sample-world';
import { DevController } from './dev.controller';
import { PageController } from './page.controller';
import { ReceiptsController } from './receipts.controller';

@Module({
  controllers: [DevController, PageController, ReceiptsController],
  providers: [TimeTravel, Ledger, SampleWorld],
})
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
