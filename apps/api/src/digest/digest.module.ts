import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { UsersModule } from '../users/users.module';
import { DigestService } from './digest.service';
import { DigestWriter } from './digest.writer';
import { StopController } from './stop.controller';
import { StopKeys } from './stop.keys';

@Module({
  imports: [NotificationsModule, AuthModule, UsersModule],
  controllers: [StopController],
  providers: [DigestService, DigestWriter, StopKeys],
})
export class DigestModule {}
