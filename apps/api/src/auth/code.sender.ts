import { Inject, Injectable } from '@nestjs/common';
import { MINUTE_MS, SIGN_IN_CODE_LIFETIME_MS, type SignInAddress } from '@turnabout/shared';
import { Mailer } from '../delivery/mailer';
import { SmsSender } from '../delivery/sms-sender';
import { ApiError } from '../http/api.error';

const TERMS = `It works once, for ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes. Never share it.`;

export interface Recipient {
  address: string;
  send(code: string): Promise<void>;
}

@Injectable()
export class CodeSender {
  constructor(
    private readonly mailer: Mailer,
    @Inject(SmsSender) private readonly sms: SmsSender | null,
  ) {}

  requireRecipient({ email, phone }: SignInAddress): Recipient {
    const { mailer, sms } = this;
    if (email) return { address: email, send: (code) => mailer.send(mailWith(email, code)) };
    if (phone && sms) return { address: phone, send: (code) => sms.send(textWith(phone, code)) };
    throw ApiError.badField('phone', 'Signing in by phone is not offered here. Use your email.');
  }
}

function mailWith(to: string, signInCode: string) {
  const text = [
    `Your Turnabout sign-in code is ${signInCode}`,
    TERMS,
    'If you did not ask for it, you can ignore this mail.',
  ].join('\n\n');
  return { to, subject: `${signInCode} is your Turnabout sign-in code`, text, signInCode };
}

function textWith(to: string, signInCode: string) {
  return { to, text: `${signInCode} is your Turnabout sign-in code. ${TERMS}`, signInCode };
}
