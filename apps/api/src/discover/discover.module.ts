import { Module } from '@nestjs/common';
import { AppsModule } from '../apps/apps.module';
import { DiscoverController } from './discover.controller';
import { DiscoverService } from './discover.service';
import { ListingDetailService } from './listing-detail.service';
import { ListingSerializer } from './listing.serializer';
import { SuggestionsService } from './suggestions.service';

@Module({
  imports: [AppsModule],
  controllers: [DiscoverController],
  providers: [DiscoverService, ListingDetailService, ListingSerializer, SuggestionsService],
})
export class DiscoverModule {}
