import { Body, Controller, Get, Header, HttpCode, Post, Query, UseGuards } from '@nestjs/common';
import { parseInput, Public } from '@turnabout/api';
import { z } from 'zod';
import { MovableClock } from '../clock/movable.clock';
import { TimeTravel } from '../clock/time-travel';
import { Outbox } from '../outbox/outbox';
import { SampleWorld } from '../sample-world/sample-world';
import { LocalOnlyGuard } from './local-only.guard';

const CODES_SHOWN = 100;
const END_OF_TIME = Date.UTC(3000, 0);

const outboxQuery = z.object({ to: z.string().optional() });

const clockMove = (now: Date) =>
  z.object({
    advanceMs: z
      .number('Give a number of milliseconds.')
      .min(0, 'The clock only moves forward.')
      .max(END_OF_TIME - now.getTime(), 'The clock stops at the year 3000.'),
  });

@Public()
@UseGuards(LocalOnlyGuard)
@Controller('dev')
export class DevController {
  constructor(
    private readonly clock: MovableClock,
    private readonly outbox: Outbox,
    private readonly travel: TimeTravel,
    private readonly world: SampleWorld,
  ) {}

  @Get('outbox')
  @Header('Cache-Control', 'no-store')
  listCodes(@Query() query: unknown) {
    const codes = this.outbox.codes(parseInput(outboxQuery, query).to).slice(0, CODES_SHOWN);
    return { items: codes.map(({ to, code }) => ({ to, code })) };
  }

  @Get('sample-world')
  @Header('Cache-Control', 'no-store')
  async describeWorld() {
    return { account: await this.world.guestAccount() };
  }

  @Get('clock')
  @Header('Cache-Control', 'no-store')
  readClock() {
    return { now: this.clock.now().toISOString() };
  }

  @Post('clock')
  @HttpCode(200)
  async moveClock(@Body() body: unknown) {
    await this.travel.advance(parseInput(clockMove(this.clock.now()), body).advanceMs);
    return this.readClock();
  }
}
