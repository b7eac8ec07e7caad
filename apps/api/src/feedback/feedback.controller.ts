import { Controller } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { FeedbackService } from './feedback.service';
import { TestRecorder } from './test-recorder';

@Controller()
export class FeedbackController {
  constructor(
    private readonly feedback: FeedbackService,
    private readonly recorder: TestRecorder,
  ) {}

  @Route(endpoints.listFeedback)
  list(
    @Caller() { userId }: SignedIn,
    @Input() { params, query }: InputOf<typeof endpoints.listFeedback>,
  ) {
    return this.feedback.list(userId, params.id, query);
  }

  @Route(endpoints.markFixed)
  markFixed(
    @Caller() { userId }: SignedIn,
    @Input() { params, body }: InputOf<typeof endpoints.markFixed>,
  ) {
    return this.feedback.markFixed(userId, params.id, params.feedbackId, body.version);
  }

  @Route(endpoints.unmarkFixed)
  reopen(
    @Caller() { userId }: SignedIn,
    @Input() { params }: InputOf<typeof endpoints.unmarkFixed>,
  ) {
    return this.feedback.reopen(userId, params.id, params.feedbackId);
  }

  @Route(endpoints.getTestRecord)
  record(
    @Caller() { userId }: SignedIn,
    @Input() { params }: InputOf<typeof endpoints.getTestRecord>,
  ) {
    return this.recorder.recordOf(userId, params.id);
  }
}
