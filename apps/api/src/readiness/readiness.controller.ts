import { Controller } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { Announcer } from './announcer';
import { PastPartners } from './past-partners';
import { ReadinessService } from './readiness.service';
import { RosterService } from './roster.service';

type OnApp = InputOf<typeof endpoints.getReadiness>;

@Controller()
export class ReadinessController {
  constructor(
    private readonly readiness: ReadinessService,
    private readonly roster: RosterService,
    private readonly announcer: Announcer,
    private readonly pastPartners: PastPartners,
  ) {}

  @Route(endpoints.getReadiness)
  get(@Caller() { userId }: SignedIn, @Input() { params }: OnApp) {
    return this.readiness.of(userId, params.id);
  }

  @Route(endpoints.askToStay)
  askToStay(
    @Caller() { userId }: SignedIn,
    @Input() { params, body }: InputOf<typeof endpoints.askToStay>,
  ) {
    return this.roster.askToStay(userId, params.id, body);
  }

  @Route(endpoints.releaseTesters)
  release(@Caller() { userId }: SignedIn, @Input() { params }: OnApp) {
    return this.roster.release(userId, params.id);
  }

  @Route(endpoints.setTesterCounted)
  setCounted(
    @Caller() { userId }: SignedIn,
    @Input() { params, body }: InputOf<typeof endpoints.setTesterCounted>,
  ) {
    return this.roster.setCounted(userId, params.id, params.testerId, body.isCounted);
  }

  @Route(endpoints.addOutsideTester)
  addOutsider(
    @Caller() { userId }: SignedIn,
    @Input() { params, body }: InputOf<typeof endpoints.addOutsideTester>,
  ) {
    return this.roster.addOutsider(userId, params.id, body.label, new Date(body.optedInAt));
  }

  @Route(endpoints.removeOutsideTester)
  removeOutsider(
    @Caller() { userId }: SignedIn,
    @Input() { params }: InputOf<typeof endpoints.removeOutsideTester>,
  ) {
    return this.roster.removeOutsider(userId, params.id, params.testerId);
  }

  @Route(endpoints.tellTesters)
  async tell(
    @Caller() { userId }: SignedIn,
    @Input() { params, body }: InputOf<typeof endpoints.tellTesters>,
  ) {
    return { sentCount: await this.announcer.tell(userId, params.id, body.clientId, body.text) };
  }

  @Route(endpoints.listPastPartners)
  async listPastPartners(@Caller() { userId }: SignedIn, @Input() { params }: OnApp) {
    return { items: await this.pastPartners.of(userId, params.id), nextCursor: null };
  }
}
