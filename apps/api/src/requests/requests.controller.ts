import { Controller } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { PartnershipsService } from '../partnerships/partnerships.service';
import { AnsweringService } from './answering.service';
import { AskingService } from './asking.service';

type Move = InputOf<typeof endpoints.acceptRequest>;

@Controller()
export class RequestsController {
  constructor(
    private readonly asking: AskingService,
    private readonly answering: AnsweringService,
    private readonly partnerships: PartnershipsService,
  ) {}

  @Route(endpoints.sendRequest)
  async send(
    @Caller() { userId }: SignedIn,
    @Input() { body }: InputOf<typeof endpoints.sendRequest>,
  ) {
    return this.partnerships.get(userId, await this.asking.send(userId, body));
  }

  @Route(endpoints.cancelRequest)
  async cancel(@Caller() { userId }: SignedIn, @Input() { params }: Move) {
    await this.asking.cancel(userId, params.id);
    return this.partnerships.get(userId, params.id);
  }

  @Route(endpoints.acceptRequest)
  async accept(@Caller() { userId }: SignedIn, @Input() { params }: Move) {
    await this.answering.accept(userId, params.id);
    return this.partnerships.get(userId, params.id);
  }

  @Route(endpoints.declineRequest)
  async decline(@Caller() { userId }: SignedIn, @Input() { params }: Move) {
    await this.answering.decline(userId, params.id);
    return this.partnerships.get(userId, params.id);
  }
}
