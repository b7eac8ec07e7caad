import { type Environment, parseEnvironment, setting } from '@turnabout/api';
import { z } from 'zod';

const smtpSchema = z.object({
  SMTP_HOST: setting.text.pipe(
    z.union([z.hostname(), z.ipv6()], 'must be a host name, with no port'),
  ),
  SMTP_PORT: setting.wholeNumber(1, 65_535).default(587),
  /** Without it, port 465 means tls and any other starttls. */
  SMTP_SECURITY: z.enum(['starttls', 'tls', 'none'], 'must be starttls, tls or none').optional(),
  SMTP_USER: setting.text.optional(),
  SMTP_PASSWORD: setting.text.optional(),
  MAIL_FROM: setting.text.pipe(z.email('must be a plain address such as mail@turnabout.example')),
});

export type SmtpSettings = z.infer<typeof smtpSchema>;

export function readSmtpSettings(environment: Environment): SmtpSettings {
  const { SMTP_USER, SMTP_PASSWORD } = environment;
  return parseEnvironment(smtpSchema, environment, [
    Boolean(SMTP_USER) && !SMTP_PASSWORD && 'SMTP_PASSWORD is required with SMTP_USER',
    Boolean(SMTP_PASSWORD) && !SMTP_USER && 'SMTP_USER is required with SMTP_PASSWORD',
  ]);
}
