import { Module } from '@nestjs/common';
import { PartnershipsModule } from '../partnerships/partnerships.module';
import { ReportsController } from './reports.controller';
import { ReportsService } from './reports.service';

@Module({
  imports: [PartnershipsModule],
  controllers: [ReportsController],
  providers: [ReportsService],
})
export class ReportsModule {}
