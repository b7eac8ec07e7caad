import { Controller } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { UsersService } from './users.service';

@Controller()
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Route(endpoints.getMe)
  getMe(@Caller() { userId }: SignedIn) {
    return this.users.get(userId);
  }

  @Route(endpoints.updateMe)
  updateMe(@Caller() { userId }: SignedIn, @Input() { body }: InputOf<typeof endpoints.updateMe>) {
    return this.users.update(userId, body);
  }
}
