import { readSettings, type Settings, StartupError } from '@turnabout/api';
import { dataDirOf, secretIn } from './data-dir';

/** One machine plays every user here, so limits per client would only get in the way. */
const NO_PRACTICAL_LIMIT = '10000000';

/** The server's settings for development. The environment overrides them, bar the mode. */
export function readDevSettings(environment: NodeJS.ProcessEnv): Settings {
  const env = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { SAMPLE_WORLD = 'on' } = env;
  if (!['on', 'off'].includes(SAMPLE_WORLD)) {
    throw new StartupError(`SAMPLE_WORLD must be on or off, and it is "${SAMPLE_WORLD}".`);
  }
  const dataDir = dataDirOf(env);
  const outboxAdapter = require.resolve('./outbox/outbox.adapter');
  return readSettings({
    PORT: '3000',
    HOST: '127.0.0.1',
    LOG_LEVEL: 'warn',
    CALLS_PER_MINUTE: NO_PRACTICAL_LIMIT,
    CODES_PER_CLIENT_PER_HOUR: NO_PRACTICAL_LIMIT,
    MAIL_ADAPTER: outboxAdapter,
    SMS_ADAPTER: outboxAdapter,
    BILLING_ADAPTER: require.resolve('./billing/billing.adapter'),
    OPERATOR_NAME: 'Turnabout (development)',
    OPERATOR_CONTACT: 'operator@example.com',
    AUTH_SECRET: secretIn(dataDir),
    ...env,
    SAMPLE_WORLD,
    APP_MODE: 'development',
    DATA_DIR: dataDir,
  });
}
