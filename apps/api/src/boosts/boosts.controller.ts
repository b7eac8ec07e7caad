import { Controller } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { BoostsService } from './boosts.service';

@Controller()
export class BoostsController {
  constructor(private readonly boosts: BoostsService) {}

  @Route(endpoints.claimBoost)
  async claim(
    @Caller() { userId }: SignedIn,
    @Input() { body }: InputOf<typeof endpoints.claimBoost>,
  ) {
    return { boostUntil: await this.boosts.claim(userId, body) };
  }
}
