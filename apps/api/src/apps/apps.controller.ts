import { Controller, Req } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import type { FastifyRequest } from 'fastify';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { ImageIntake } from '../images/image.intake';
import { AppIconsService } from './app-icons.service';
import { AppsService } from './apps.service';
import { OwnApps } from './own-apps';

@Controller()
export class AppsController {
  constructor(
    private readonly apps: AppsService,
    private readonly ownApps: OwnApps,
    private readonly icons: AppIconsService,
    private readonly intake: ImageIntake,
  ) {}

  @Route(endpoints.listMyApps)
  async listMine(@Caller() { userId }: SignedIn) {
    return { items: await this.ownApps.list(userId), nextCursor: null };
  }

  @Route(endpoints.createApp)
  create(@Caller() { userId }: SignedIn, @Input() { body }: InputOf<typeof endpoints.createApp>) {
    return this.apps.create(userId, body);
  }

  @Route(endpoints.setAppIcon)
  setIcon(
    @Caller() { userId }: SignedIn,
    @Input() { params }: InputOf<typeof endpoints.setAppIcon>,
    @Req() request: FastifyRequest,
  ) {
    return this.intake.receive(request, endpoints.setAppIcon, (upload) =>
      this.icons.set(userId, params.id, upload),
    );
  }

  @Route(endpoints.removeAppIcon)
  removeIcon(
    @Caller() { userId }: SignedIn,
    @Input() { params }: InputOf<typeof endpoints.removeAppIcon>,
  ) {
    return this.icons.remove(userId, params.id);
  }
}
