import { Controller } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { AppsService } from './apps.service';
import { OwnApps } from './own-apps';

@Controller()
export class AppsController {
  constructor(
    private readonly apps: AppsService,
    private readonly ownApps: OwnApps,
  ) {}

  @Route(endpoints.listMyApps)
  async listMine(@Caller() { userId }: SignedIn) {
    return { items: await this.ownApps.list(userId), nextCursor: null };
  }

  @Route(endpoints.createApp)
  create(@Caller() { userId }: SignedIn, @Input() { body }: InputOf<typeof endpoints.createApp>) {
    return this.apps.create(userId, body);
  }

  @Route(endpoints.updateApp)
  update(
    @Caller() { userId }: SignedIn,
    @Input() { params, body }: InputOf<typeof endpoints.updateApp>,
  ) {
    return this.apps.update(userId, params.id, body);
  }
}
