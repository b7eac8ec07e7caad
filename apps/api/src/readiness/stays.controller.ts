import { Controller } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { PartnershipsService } from '../partnerships/partnerships.service';
import { PromisesService } from './promises.service';
import { StayList } from './stay-list';

@Controller()
export class StaysController {
  constructor(
    private readonly promises: PromisesService,
    private readonly stays: StayList,
    private readonly partnerships: PartnershipsService,
  ) {}

  @Route(endpoints.promiseToStay)
  async promise(
    @Caller() { userId }: SignedIn,
    @Input() { params, body }: InputOf<typeof endpoints.promiseToStay>,
  ) {
    await this.promises.make(userId, params.id, body.neverOptedOut ?? false);
    return this.partnerships.get(userId, params.id);
  }

  @Route(endpoints.takeBackPromise)
  async takeBack(
    @Caller() { userId }: SignedIn,
    @Input() { params }: InputOf<typeof endpoints.takeBackPromise>,
  ) {
    await this.promises.takeBack(userId, params.id);
    return this.partnerships.get(userId, params.id);
  }

  @Route(endpoints.listStays)
  async list(@Caller() { userId }: SignedIn) {
    return { items: await this.stays.of(userId), nextCursor: null };
  }
}
