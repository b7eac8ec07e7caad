import { Controller, Req } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import type { FastifyRequest } from 'fastify';
import { Clock } from '../clock/clock';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { ImageIntake } from '../images/image.intake';
import { EvidenceReader } from './evidence.reader';
import { ReviewQueue } from './review-queue';
import { ReviewsService } from './reviews.service';
import { SubmissionsService } from './submissions.service';

@Controller()
export class EvidenceController {
  constructor(
    private readonly clock: Clock,
    private readonly intake: ImageIntake,
    private readonly reader: EvidenceReader,
    private readonly submissions: SubmissionsService,
    private readonly queue: ReviewQueue,
    private readonly reviews: ReviewsService,
  ) {}

  @Route(endpoints.submitEvidence)
  async submit(
    @Caller() { userId }: SignedIn,
    @Input() { params }: InputOf<typeof endpoints.submitEvidence>,
    @Req() request: FastifyRequest,
  ) {
    const beganAt = this.clock.now();
    await this.reader.requireMember(userId, params.id);
    return this.intake.receive(request, endpoints.submitEvidence, (upload) =>
      this.submissions.submit(userId, params.id, upload, beganAt),
    );
  }

  @Route(endpoints.listEvidence)
  list(
    @Caller() { userId }: SignedIn,
    @Input() { params, query }: InputOf<typeof endpoints.listEvidence>,
  ) {
    return this.reader.list(userId, params.id, query.cursor);
  }

  @Route(endpoints.listProofsToReview)
  listToReview(
    @Caller() { userId }: SignedIn,
    @Input() { query }: InputOf<typeof endpoints.listProofsToReview>,
  ) {
    return this.queue.list(userId, query.cursor);
  }

  @Route(endpoints.reviewEvidence)
  review(
    @Caller() { userId }: SignedIn,
    @Input() { params, body }: InputOf<typeof endpoints.reviewEvidence>,
  ) {
    return this.reviews.review(userId, params.id, body);
  }

  @Route(endpoints.askForSecondLook)
  askForSecondLook(
    @Caller() { userId }: SignedIn,
    @Input() { params }: InputOf<typeof endpoints.askForSecondLook>,
  ) {
    return this.reviews.askForSecondLook(userId, params.id);
  }
}
