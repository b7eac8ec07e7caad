import { Controller } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { AppChangesService } from './app-changes.service';

@Controller()
export class AppChangesController {
  constructor(private readonly appChanges: AppChangesService) {}

  @Route(endpoints.updateApp)
  update(
    @Caller() { userId }: SignedIn,
    @Input() { params, body }: InputOf<typeof endpoints.updateApp>,
  ) {
    return this.appChanges.update(userId, params.id, body);
  }

  @Route(endpoints.deleteApp)
  delete(@Caller() { userId }: SignedIn, @Input() { params }: InputOf<typeof endpoints.deleteApp>) {
    return this.appChanges.delete(userId, params.id);
  }
}
