import { Body, Controller, HttpCode, Inject, Post, UseGuards } from '@nestjs/common';
import { ApiError, Caller, parseInput, ReceiptChecker, type SignedIn } from '@turnabout/api';
import { idSchema } from '@turnabout/shared';
import { z } from 'zod';
import { FakeStore } from '../billing/fake.store';
import { SameNetworkGuard } from './local-only.guard';

const orderSchema = z.object({
  appId: idSchema,
  outcome: z.enum(['paid', 'declined'], 'Choose paid or declined.'),
});

@UseGuards(SameNetworkGuard)
@Controller('dev')
export class ReceiptsController {
  constructor(@Inject(ReceiptChecker) private readonly store: ReceiptChecker | null) {}

  @Post('receipts')
  @HttpCode(200)
  issue(@Caller() { userId }: SignedIn, @Body() body: unknown) {
    if (!(this.store instanceof FakeStore)) throw ApiError.notFound();
    const { appId, outcome } = parseInput(orderSchema, body ?? {});
    return { receipt: this.store.issue(userId, appId, outcome) };
  }
}
