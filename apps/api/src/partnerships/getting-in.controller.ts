import { Controller } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { GettingInService } from './getting-in.service';

type Move = InputOf<typeof endpoints.optIn>;

@Controller()
export class GettingInController {
  constructor(private readonly gettingIn: GettingInService) {}

  @Route(endpoints.sharePlayEmail)
  sharePlayEmail(@Caller() { userId }: SignedIn, @Input() { params }: Move) {
    return this.gettingIn.sharePlayEmail(userId, params.id);
  }

  @Route(endpoints.withdrawPlayEmail)
  withdrawPlayEmail(@Caller() { userId }: SignedIn, @Input() { params }: Move) {
    return this.gettingIn.withdrawPlayEmail(userId, params.id);
  }

  @Route(endpoints.joinGroup)
  joinGroup(@Caller() { userId }: SignedIn, @Input() { params }: Move) {
    return this.gettingIn.joinGroup(userId, params.id);
  }

  @Route(endpoints.markTestersAdded)
  markAdded(
    @Caller() { userId }: SignedIn,
    @Input() { body }: InputOf<typeof endpoints.markTestersAdded>,
  ) {
    return this.gettingIn.markAdded(userId, body.partnershipIds);
  }

  @Route(endpoints.optIn)
  optIn(@Caller() { userId }: SignedIn, @Input() { params }: Move) {
    return this.gettingIn.optIn(userId, params.id);
  }

  @Route(endpoints.confirmInstall)
  confirmInstall(@Caller() { userId }: SignedIn, @Input() { params }: Move) {
    return this.gettingIn.confirmInstall(userId, params.id);
  }

  @Route(endpoints.reportObstacle)
  reportObstacle(
    @Caller() { userId }: SignedIn,
    @Input() { params, body }: InputOf<typeof endpoints.reportObstacle>,
  ) {
    return this.gettingIn.reportObstacle(userId, params.id, body.cause);
  }

  @Route(endpoints.nudgePartner)
  nudge(@Caller() { userId }: SignedIn, @Input() { params }: Move) {
    return this.gettingIn.nudge(userId, params.id);
  }
}
