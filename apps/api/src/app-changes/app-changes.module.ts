import { Module } from '@nestjs/common';
import { AppsModule } from '../apps/apps.module';
import { PartnershipsModule } from '../partnerships/partnerships.module';
import { ReadinessModule } from '../readiness/readiness.module';
import { AppChangesController } from './app-changes.controller';
import { AppChangesService } from './app-changes.service';

@Module({
  imports: [ReadinessModule, PartnershipsModule, AppsModule],
  controllers: [AppChangesController],
  providers: [AppChangesService],
})
export class AppChangesModule {}
