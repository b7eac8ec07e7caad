import { Controller } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { PartnershipsService } from './partnerships.service';

@Controller()
export class PartnershipsController {
  constructor(private readonly partnerships: PartnershipsService) {}

  @Route(endpoints.listPartnerships)
  list(
    @Caller() { userId }: SignedIn,
    @Input() { query }: InputOf<typeof endpoints.listPartnerships>,
  ) {
    return this.partnerships.list(userId, query);
  }

  @Route(endpoints.getPartnership)
  get(
    @Caller() { userId }: SignedIn,
    @Input() { params }: InputOf<typeof endpoints.getPartnership>,
  ) {
    return this.partnerships.get(userId, params.id);
  }

  @Route(endpoints.leavePartnership)
  leave(
    @Caller() { userId }: SignedIn,
    @Input() { params, body }: InputOf<typeof endpoints.leavePartnership>,
  ) {
    return this.partnerships.leave(userId, params.id, body.reason);
  }
}
