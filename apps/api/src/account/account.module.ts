import { Module } from '@nestjs/common';
import { AppsModule } from '../apps/apps.module';
import { AuthModule } from '../auth/auth.module';
import { ChatModule } from '../chat/chat.module';
import { ImagesModule } from '../images/images.module';
import { PartnershipsModule } from '../partnerships/partnerships.module';
import { ReadinessModule } from '../readiness/readiness.module';
import { BlocksController } from './blocks.controller';
import { BlocksService } from './blocks.service';
import { DeletedPartners } from './deleted-partners';
import { DeletionController } from './deletion.controller';
import { DeletionService } from './deletion.service';

@Module({
  imports: [ReadinessModule, ChatModule, PartnershipsModule, AppsModule, AuthModule, ImagesModule],
  controllers: [BlocksController, DeletionController],
  providers: [BlocksService, DeletedPartners, DeletionService],
})
export class AccountModule {}
