import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module';
import { PartnershipsModule } from '../partnerships/partnerships.module';
import { AnsweringService } from './answering.service';
import { AskingService } from './asking.service';
import { RequestsController } from './requests.controller';

@Module({
  imports: [PartnershipsModule, NotificationsModule],
  controllers: [RequestsController],
  providers: [AskingService, AnsweringService],
})
export class RequestsModule {}
