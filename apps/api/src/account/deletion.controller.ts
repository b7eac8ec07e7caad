import { Controller } from '@nestjs/common';
import { endpoints } from '@turnabout/shared';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Route } from '../http/route.decorator';
import { DeletedPartners } from './deleted-partners';
import { DeletionService } from './deletion.service';

@Controller()
export class DeletionController {
  constructor(
    private readonly deletion: DeletionService,
    private readonly deletedPartners: DeletedPartners,
  ) {}

  @Route(endpoints.deleteMe)
  deleteMe(@Caller() { userId }: SignedIn) {
    return this.deletion.deleteAccount(userId);
  }

  @Route(endpoints.listDeletedPartners)
  listDeletedPartners(@Caller() { userId }: SignedIn) {
    return this.deletedPartners.of(userId);
  }
}
