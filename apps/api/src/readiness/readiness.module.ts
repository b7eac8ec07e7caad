import { Module } from '@nestjs/common';
import { AppsModule } from '../apps/apps.module';
import { ChatModule } from '../chat/chat.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { PartnershipsModule } from '../partnerships/partnerships.module';
import { TestersModule } from '../testers/testers.module';
import { Announcer } from './announcer';
import { PastPartners } from './past-partners';
import { PromisesService } from './promises.service';
import { ReadinessController } from './readiness.controller';
import { ReadinessService } from './readiness.service';
import { RosterService } from './roster.service';
import { StayList } from './stay-list';
import { StaysController } from './stays.controller';
import { TestEraser } from './test.eraser';

@Module({
  imports: [ChatModule, PartnershipsModule, TestersModule, AppsModule, NotificationsModule],
  controllers: [ReadinessController, StaysController],
  providers: [
    Announcer,
    PastPartners,
    PromisesService,
    ReadinessService,
    RosterService,
    StayList,
    TestEraser,
  ],
  exports: [PromisesService, TestEraser],
})
export class ReadinessModule {}
