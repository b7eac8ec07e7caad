import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module';
import { TestersModule } from '../testers/testers.module';
import { GettingInController } from './getting-in.controller';
import { GettingInService } from './getting-in.service';
import { PartnershipsController } from './partnerships.controller';
import { PartnershipsService } from './partnerships.service';
import { Settler } from './settler';
import { Swaps } from './swaps';

@Module({
  imports: [TestersModule, NotificationsModule],
  controllers: [PartnershipsController, GettingInController],
  providers: [PartnershipsService, GettingInService, Settler, Swaps],
  exports: [PartnershipsService, Settler, Swaps],
})
export class PartnershipsModule {}
