import { Module } from '@nestjs/common';
import { AppsModule } from '../apps/apps.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { FeedbackController } from './feedback.controller';
import { FeedbackService } from './feedback.service';
import { TestRecorder } from './test-recorder';

@Module({
  imports: [AppsModule, NotificationsModule],
  controllers: [FeedbackController],
  providers: [FeedbackService, TestRecorder],
})
export class FeedbackModule {}
