import { Controller } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { DiscoverService } from './discover.service';
import { ListingDetailService } from './listing-detail.service';
import { SuggestionsService } from './suggestions.service';

@Controller()
export class DiscoverController {
  constructor(
    private readonly discover: DiscoverService,
    private readonly details: ListingDetailService,
    private readonly suggestions: SuggestionsService,
  ) {}

  @Route(endpoints.discoverApps)
  list(@Caller() { userId }: SignedIn, @Input() { query }: InputOf<typeof endpoints.discoverApps>) {
    return this.discover.list(userId, query);
  }

  @Route(endpoints.getApp)
  get(@Caller() { userId }: SignedIn, @Input() { params }: InputOf<typeof endpoints.getApp>) {
    return this.details.get(userId, params.id);
  }

  @Route(endpoints.suggestPartners)
  suggest(
    @Caller() { userId }: SignedIn,
    @Input() { params, query }: InputOf<typeof endpoints.suggestPartners>,
  ) {
    return this.suggestions.list(userId, params.id, query.cursor);
  }
}
