import { Controller } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { AppDeletionService } from './app-deletion.service';

@Controller()
export class AppDeletionController {
  constructor(private readonly deletion: AppDeletionService) {}

  @Route(endpoints.deleteApp)
  delete(@Caller() { userId }: SignedIn, @Input() { params }: InputOf<typeof endpoints.deleteApp>) {
    return this.deletion.delete(userId, params.id);
  }
}
