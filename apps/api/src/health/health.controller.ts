import { Controller } from '@nestjs/common';
import { endpoints } from '@turnabout/shared';
import { ApiError } from '../http/api.error';
import { Route } from '../http/route.decorator';
import { HealthService } from './health.service';

@Controller()
export class HealthController {
  constructor(private readonly health: HealthService) {}

  @Route(endpoints.health)
  async check() {
    if (!(await this.health.isReady())) throw ApiError.unavailable();
    return { status: 'ready' } as const;
  }
}
