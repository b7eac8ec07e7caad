import { Controller, Res } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import { and, eq, sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { Database } from '../db/database';
import { evidence, partnerships } from '../db/schema';
import { ApiError } from '../http/api.error';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { ImageSender } from '../images/image.sender';
import { hasMember } from '../partnerships/conditions';

@Controller()
export class ScreenshotsController {
  private readonly findForMember;

  constructor(
    private readonly sender: ImageSender,
    { db }: Database,
  ) {
    this.findForMember = db
      .select({ id: evidence.id })
      .from(evidence)
      .innerJoin(partnerships, eq(partnerships.id, evidence.partnershipId))
      .where(
        and(
          eq(evidence.id, sql.placeholder('id')),
          sql`${sql.placeholder('imageId')} = any(${evidence.imageRefs})`,
          hasMember(sql.placeholder('userId')),
        ),
      )
      .prepare('find_screenshot');
  }

  @Route(endpoints.getScreenshot)
  async read(
    @Caller() { userId }: SignedIn,
    @Input() { params, query }: InputOf<typeof endpoints.getScreenshot>,
    @Res() reply: FastifyReply,
  ) {
    const [found] = await this.findForMember.execute({ ...params, userId });
    if (!found) throw ApiError.notFound();
    await this.sender.send(reply, 'screenshot', params.imageId, query.size);
  }
}
