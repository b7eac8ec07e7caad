import { Controller } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { BlocksService } from './blocks.service';

@Controller()
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Route(endpoints.listBlocked)
  list(@Caller() { userId }: SignedIn, @Input() { query }: InputOf<typeof endpoints.listBlocked>) {
    return this.blocks.list(userId, query.cursor);
  }

  @Route(endpoints.blockDeveloper)
  block(
    @Caller() { userId }: SignedIn,
    @Input() { params }: InputOf<typeof endpoints.blockDeveloper>,
  ) {
    return this.blocks.block(userId, params.id);
  }

  @Route(endpoints.unblockDeveloper)
  unblock(
    @Caller() { userId }: SignedIn,
    @Input() { params }: InputOf<typeof endpoints.unblockDeveloper>,
  ) {
    return this.blocks.unblock(userId, params.id);
  }
}
