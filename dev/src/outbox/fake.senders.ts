import { Mailer, SmsSender, type Mail, type Sms } from '@turnabout/api';
import type { Outbox } from './outbox';

export class FakeMailer extends Mailer {
  override readonly isFake = true;

  constructor(readonly outbox: Outbox) {
    super();
  }

  send({ to, subject, text, signInCode }: Mail): Promise<void> {
    this.outbox.add({ channel: 'mail', to, subject, text, code: signInCode });
    return Promise.resolve();
  }
}

export class FakeSmsSender extends SmsSender {
  override readonly isFake = true;

  constructor(private readonly outbox: Outbox) {
    super();
  }

  send({ to, text, signInCode }: Sms): Promise<void> {
    this.outbox.add({ channel: 'sms', to, text, code: signInCode });
    return Promise.resolve();
  }
}
