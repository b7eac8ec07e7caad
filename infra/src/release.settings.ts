import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { configure, type Environment, withoutBlanks } from '@turnabout/api';
import { asksForS3 } from './images/s3.settings';

const WEB_BUILD = join(__dirname, '../web');

/** Fills in what the release carries. The environment overrides that, bar the mode. */
export function configureRelease(source: Environment) {
  const environment = withoutBlanks(source);
  return configure({
    MAIL_ADAPTER: require.resolve('./mail/smtp.adapter'),
    IMAGE_ADAPTER: asksForS3(environment) ? require.resolve('./images/s3.adapter') : undefined,
    WEB_DIR: existsSync(WEB_BUILD) ? WEB_BUILD : undefined,
    ...environment,
    APP_MODE: 'production',
  });
}
