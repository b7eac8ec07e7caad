// The module that MAIL_ADAPTER and SMS_ADAPTER name in development.
import { dataDirOf } from '../data-dir';
import { FakeMailer, FakeSmsSender } from './fake.senders';
import { Outbox, type Delivery } from './outbox';

function print({ to, code, subject, text }: Delivery): void {
  console.log(code ? `Sign-in code for ${to}: ${code}` : `Sent to ${to}: ${subject ?? text}`);
}

const outboxOf = (env: NodeJS.ProcessEnv) => Outbox.keptIn(dataDirOf(env), print);

export const createMailer = (env: NodeJS.ProcessEnv) => new FakeMailer(outboxOf(env));

export const createSmsSender = (env: NodeJS.ProcessEnv) => new FakeSmsSender(outboxOf(env));
