import { Controller, Res } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import type { FastifyReply } from 'fastify';
import { IgnoresBody } from '../http/body-parsers';
import { Input, Route } from '../http/route.decorator';
import { UsersService } from '../users/users.service';
import { StopKeys } from './stop.keys';
import { stopPage } from './stop.page';

type Link = InputOf<typeof endpoints.stopMail>;

@Controller()
export class StopController {
  constructor(
    private readonly stopKeys: StopKeys,
    private readonly users: UsersService,
  ) {}

  /** Mail scanners open every link, so this one only asks. */
  @Route(endpoints.askToStopMail)
  ask(@Input() { query }: Link, @Res({ passthrough: true }) reply: FastifyReply) {
    return stopPage(reply, this.stopKeys.ownerOf(query.key) ? 'question' : 'broken');
  }

  /** A mail client's own Unsubscribe button posts here too, with a form that says nothing new. */
  @Route(endpoints.stopMail)
  @IgnoresBody()
  async stop(@Input() { query }: Link, @Res({ passthrough: true }) reply: FastifyReply) {
    const userId = this.stopKeys.ownerOf(query.key);
    if (userId) await this.users.stopMail(userId);
    return stopPage(reply, userId ? 'stopped' : 'broken');
  }
}
