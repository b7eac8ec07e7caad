import { Module } from '@nestjs/common';
import { ImagesModule } from '../images/images.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { AppIconsService } from './app-icons.service';
import { AppEraser } from './app.eraser';
import { AppsController } from './apps.controller';
import { AppsService } from './apps.service';
import { OwnApps } from './own-apps';

@Module({
  imports: [NotificationsModule, ImagesModule],
  controllers: [AppsController],
  providers: [AppsService, AppIconsService, AppEraser, OwnApps],
  exports: [AppsService, AppEraser, OwnApps],
})
export class AppsModule {}
