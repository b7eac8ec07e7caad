import { Module } from '@nestjs/common';
import { ImagesModule } from '../images/images.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { PartnershipsModule } from '../partnerships/partnerships.module';
import { EvidenceController } from './evidence.controller';
import { EvidenceNews } from './evidence.news';
import { EvidenceReader } from './evidence.reader';
import { ReviewQueue } from './review-queue';
import { ReviewsService } from './reviews.service';
import { ScreenshotsController } from './screenshots.controller';
import { SubmissionsService } from './submissions.service';

@Module({
  imports: [PartnershipsModule, NotificationsModule, ImagesModule],
  controllers: [EvidenceController, ScreenshotsController],
  providers: [EvidenceNews, EvidenceReader, ReviewQueue, ReviewsService, SubmissionsService],
})
export class EvidenceModule {}
