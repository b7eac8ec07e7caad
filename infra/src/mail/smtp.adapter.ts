import { type Environment, type Mail, Mailer } from '@turnabout/api';
import { createTransport } from 'nodemailer';
import { readSmtpSettings, type SmtpSettings } from './smtp.settings';

const TLS_PORT = 465;
// Someone is waiting for their sign-in code. Nodemailer's own limits run to minutes.
const SILENCE_TIMEOUT_MS = 10_000;

class SmtpMailer extends Mailer {
  readonly isFake = false;
  private readonly transport;

  constructor(private readonly settings: SmtpSettings) {
    super();
    const { SMTP_HOST: host, SMTP_PORT: port, SMTP_USER: user, SMTP_PASSWORD: pass } = settings;
    const security = settings.SMTP_SECURITY ?? (port === TLS_PORT ? 'tls' : 'starttls');
    this.transport = createTransport({
      host,
      port,
      auth: user ? { user, pass } : undefined,
      secure: security === 'tls',
      requireTLS: security === 'starttls',
      ignoreTLS: security === 'none',
      dnsTimeout: SILENCE_TIMEOUT_MS,
      connectionTimeout: SILENCE_TIMEOUT_MS,
      greetingTimeout: SILENCE_TIMEOUT_MS,
      socketTimeout: SILENCE_TIMEOUT_MS,
    });
  }

  async send({ to, subject, text, stopLink }: Mail): Promise<void> {
    try {
      await this.transport.sendMail({
        from: { name: 'Turnabout', address: this.settings.MAIL_FROM },
        // A plain string would be read as a list of names and addresses.
        to: { name: '', address: to },
        subject,
        text,
        list: stopLink ? { unsubscribe: stopLink } : undefined,
        headers: {
          'Auto-Submitted': 'auto-generated',
          ...(stopLink && { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }),
        },
      });
    } catch (cause) {
      // A mail server's refusal quotes the address, which does not belong in the log.
      const reason = String(cause).replaceAll(to, 'the recipient');
      throw new Error(`The mail server did not take a mail. ${reason}`, { cause });
    }
  }
}

export function createMailer(environment: Environment): Mailer {
  return new SmtpMailer(readSmtpSettings(environment));
}
