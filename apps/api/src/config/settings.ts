import { z } from 'zod';
import { type Environment, parseEnvironment, setting, withoutBlanks } from './environment';

export const SETTINGS = Symbol('SETTINGS');

const { path, text, webAddress, wholeNumber } = setting;

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be IP addresses or CIDR ranges, separated by commas',
);

const settingsSchema = z.object({
  APP_MODE: z
    .enum(['production', 'development'], 'must be production or development')
    .default('production'),
  HOST: text.default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  /** Where people reach this server. Links in mail start with it. */
  PUBLIC_URL: webAddress('https://turnabout.example')
    .transform((address) => new URL(address).origin)
    .optional(),
  /** Holds the images, unless an image adapter is set, and the embedded database. */
  DATA_DIR: path.prefault('.data'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' })
    .optional(),
  DATABASE_POOL_SIZE: wholeNumber(2).default(10),
  AUTH_SECRET: text.refine(
    (secret) => secret.length >= 32 && new Set(secret).size >= 8,
    'must be at least 32 random characters',
  ),
  MAIL_ADAPTER: path.optional(),
  SMS_ADAPTER: path.optional(),
  BILLING_ADAPTER: path.optional(),
  IMAGE_ADAPTER: path.optional(),
  WEB_DIR: path.optional(),
  /** Only these peers are believed when they say whom they forward for. */
  TRUSTED_PROXIES: text
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(proxyAddress))
    .optional(),
  CALLS_PER_MINUTE: wholeNumber(1).default(1200),
  CODES_PER_CLIENT_PER_HOUR: wholeNumber(1).default(60),
  /** At 0 jobs run only when they are asked to, which suits a test. */
  JOB_INTERVAL_MS: wholeNumber(0, 30_000).default(5000),
  METRICS_PORT: wholeNumber(1, 65_535).optional(),
  METRICS_HOST: text.default('127.0.0.1'),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
  /** Who runs this server, as the terms and the privacy notice name them. */
  OPERATOR_NAME: text,
  OPERATOR_CONTACT: text,
});

export type Settings = z.infer<typeof settingsSchema> & {
  /** Everything that was given, since an adapter has settings of its own. */
  environment: Environment;
};

/** Checks the settings, and names every bad one in a single error. A blank one counts as unset. */
export function readSettings(source: Environment): Settings {
  const environment = withoutBlanks(source);
  const problems = environment.APP_MODE === 'development' ? [] : productionProblems(environment);
  return { ...parseEnvironment(settingsSchema, environment, problems), environment };
}

function productionProblems(environment: Environment) {
  return [
    !environment.DATABASE_URL && 'DATABASE_URL is required in production',
    !environment.DATA_DIR &&
      !environment.IMAGE_ADAPTER &&
      'DATA_DIR is required in production, unless the images go to S3',
    !environment.MAIL_ADAPTER && 'MAIL_ADAPTER is required',
    !environment.PUBLIC_URL && 'PUBLIC_URL is required in production',
    Number(environment.JOB_INTERVAL_MS) === 0 && 'JOB_INTERVAL_MS must be above 0 in production',
  ];
}
