import { Controller } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { endpoints } from '@turnabout/shared';
import { ApiError } from '../http/api.error';
import { Route } from '../http/route.decorator';
import { HealthService } from './health.service';

@Controller()
export class HealthController {
  constructor(private readonly health: HealthService) {}

  @Route(endpoints.liveness)
  @RouteConfig({ rateLimit: false })
  live() {
    return { status: 'alive' } as const;
  }

  @Route(endpoints.health)
  @RouteConfig({ rateLimit: false })
  async check() {
    if (!(await this.health.isReady())) throw ApiError.unavailable();
    return { status: 'ready' } as const;
  }
}
