import type { Mailer, SmsSender } from '@turnabout/api';
import type { Outbox } from './outbox';

export class FakeMailer implements Mailer {
  readonly isFake = true;

  constructor(private readonly outbox: Outbox) {}

  send: Mailer['send'] = ({ to, subject, text, signInCode }) => {
    this.outbox.add({ channel: 'mail', to, subject, text, code: signInCode });
    return Promise.resolve();
  };
}

export class FakeSmsSender implements SmsSender {
  readonly isFake = true;

  constructor(private readonly outbox: Outbox) {}

  send: SmsSender['send'] = ({ to, text, signInCode }) => {
    this.outbox.add({ channel: 'sms', to, text, code: signInCode });
    return Promise.resolve();
  };
}
