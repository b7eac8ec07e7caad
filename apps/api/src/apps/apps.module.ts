import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module';
import { AppsController } from './apps.controller';
import { AppsService } from './apps.service';
import { OwnApps } from './own-apps';

@Module({
  imports: [NotificationsModule],
  controllers: [AppsController],
  providers: [AppsService, OwnApps],
  exports: [OwnApps],
})
export class AppsModule {}
