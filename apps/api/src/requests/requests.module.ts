import { Module } from '@nestjs/common';
import { ChatModule } from '../chat/chat.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { PartnershipsModule } from '../partnerships/partnerships.module';
import { AnsweringService } from './answering.service';
import { AskingService } from './asking.service';
import { RequestsController } from './requests.controller';

@Module({
  imports: [ChatModule, PartnershipsModule, NotificationsModule],
  controllers: [RequestsController],
  providers: [AskingService, AnsweringService],
})
export class RequestsModule {}
