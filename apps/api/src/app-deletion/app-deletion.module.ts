import { Module } from '@nestjs/common';
import { AppsModule } from '../apps/apps.module';
import { PartnershipsModule } from '../partnerships/partnerships.module';
import { AppDeletionController } from './app-deletion.controller';
import { AppDeletionService } from './app-deletion.service';

@Module({
  imports: [PartnershipsModule, AppsModule],
  controllers: [AppDeletionController],
  providers: [AppDeletionService],
})
export class AppDeletionModule {}
