import { Controller } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { ReportsService } from './reports.service';

@Controller()
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Route(endpoints.sendReport)
  send(@Caller() { userId }: SignedIn, @Input() { body }: InputOf<typeof endpoints.sendReport>) {
    return this.reports.record(userId, body);
  }
}
