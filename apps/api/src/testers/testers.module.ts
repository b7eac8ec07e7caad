import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module';
import { TesterCounter } from './tester-counter';

@Module({ imports: [NotificationsModule], providers: [TesterCounter], exports: [TesterCounter] })
export class TestersModule {}
