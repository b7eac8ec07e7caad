import { Controller } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { NotificationsService } from './notifications.service';
import { Notifier } from './notifier';

@Controller()
export class NotificationsController {
  constructor(
    private readonly notifications: NotificationsService,
    private readonly notifier: Notifier,
  ) {}

  @Route(endpoints.listNotifications)
  list(
    @Caller() { userId }: SignedIn,
    @Input() { query }: InputOf<typeof endpoints.listNotifications>,
  ) {
    return this.notifications.list(userId, query);
  }

  @Route(endpoints.markNotificationsSeen)
  markSeen(
    @Caller() { userId }: SignedIn,
    @Input() { body }: InputOf<typeof endpoints.markNotificationsSeen>,
  ) {
    return this.notifier.markSeen(userId, body.ids);
  }
}
