import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import type { ReceiptChecker } from '../billing/receipt-checker';
import { type Clock, SystemClock } from '../clock/clock';
import type { Mailer } from '../delivery/mailer';
import type { SmsSender } from '../delivery/sms-sender';
import { FolderImageStore } from '../images/folder-image.store';
import type { ImageStore } from '../images/image.store';
import type { Environment, Settings } from './settings';
import { StartupError } from './startup.error';

/** The outside systems that the server leans on. */
export interface Adapters {
  clock: Clock;
  mailer: Mailer;
  sms: SmsSender | null;
  billing: ReceiptChecker | null;
  images: ImageStore;
}

type AdapterSetting = Extract<keyof Settings, `${string}_ADAPTER`>;
type Factory<T> = (environment: Environment) => T | Promise<T>;

/** Takes each adapter that is given, and loads the others from the modules that settings name. */
export async function loadAdapters(
  settings: Settings,
  given: Partial<Adapters>,
): Promise<Adapters> {
  const problems: string[] = [];

  async function choose<T extends object>(
    adapter: T | null | undefined,
    setting: AdapterSetting,
    factory: string,
  ): Promise<T | null> {
    try {
      const chosen = adapter ?? (await load<T>(settings, setting, factory));
      if (settings.APP_MODE === 'production' && chosen && 'isFake' in chosen && chosen.isFake) {
        problems.push(`${setting} is a fake, which production refuses`);
      }
      return chosen;
    } catch (error) {
      problems.push(`${setting} could not be loaded: ${String(error)}`);
      return null;
    }
  }

  const mailer = await choose(given.mailer, 'MAIL_ADAPTER', 'createMailer');
  const sms = await choose(given.sms, 'SMS_ADAPTER', 'createSmsSender');
  const billing = await choose(given.billing, 'BILLING_ADAPTER', 'createReceiptChecker');
  const images = await choose(given.images, 'IMAGE_ADAPTER', 'createImageStore');

  if (problems.length > 0) throw StartupError.listing(problems);
  if (!mailer) throw StartupError.listing(['MAIL_ADAPTER is required']);
  return {
    clock: given.clock ?? new SystemClock(),
    mailer,
    sms,
    billing,
    images: images ?? new FolderImageStore(join(settings.DATA_DIR, 'images')),
  };
}

async function load<T>(settings: Settings, setting: AdapterSetting, factory: string) {
  const file = settings[setting];
  if (!file) return null;
  const shape = z.object({
    [factory]: z.custom<Factory<T>>((value) => typeof value === 'function'),
  });
  const create = shape.safeParse(await import(pathToFileURL(file).href)).data?.[factory];
  if (!create) throw new Error(`${file} does not export ${factory}`);
  return create(settings.environment);
}
