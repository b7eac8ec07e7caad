import { Controller, Res } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { Database } from '../db/database';
import { images } from '../db/schema';
import { ApiError } from '../http/api.error';
import { Input, Route } from '../http/route.decorator';
import { ImageSender } from './image.sender';

@Controller()
export class IconsController {
  private readonly findIcon;

  constructor(
    private readonly sender: ImageSender,
    { db }: Database,
  ) {
    const isIcon = and(eq(images.kind, 'icon'), isNull(images.discardAt));
    this.findIcon = db
      .select({ id: images.id })
      .from(images)
      .where(and(eq(images.id, sql.placeholder('id')), isIcon))
      .prepare('find_icon');
  }

  @Route(endpoints.getIcon)
  async read(@Input() { params }: InputOf<typeof endpoints.getIcon>, @Res() reply: FastifyReply) {
    const [icon] = await this.findIcon.execute(params);
    if (!icon) throw ApiError.notFound();
    await this.sender.send(reply, 'icon', icon.id);
  }
}
