import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import type { ReceiptChecker } from '../billing/receipt-checker';
import { type Clock, SystemClock } from '../clock/clock';
import type { Mailer } from '../delivery/mailer';
import type { SmsSender } from '../delivery/sms-sender';
import { FolderImageStore } from '../images/folder-image.store';
import type { ImageStore } from '../images/image.store';
import type { Environment } from './environment';
import type { Settings } from './settings';
import { allOrEveryProblem, StartupError } from './startup.error';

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
export async function loadAdapters(environment: Environment, given: Partial<Adapters> = {}) {
  async function choose<T extends object>(
    adapter: T | null | undefined,
    setting: AdapterSetting,
    factory: string,
  ): Promise<T | undefined> {
    const chosen = adapter ?? (await load<T>(environment, setting, factory));
    if (environment.APP_MODE !== 'development' && chosen && 'isFake' in chosen && chosen.isFake) {
      throw new StartupError(`${setting} is a fake, which production refuses`);
    }
    return chosen;
  }

  const [mailer, sms, billing, images] = await allOrEveryProblem([
    choose(given.mailer, 'MAIL_ADAPTER', 'createMailer'),
    choose(given.sms, 'SMS_ADAPTER', 'createSmsSender'),
    choose(given.billing, 'BILLING_ADAPTER', 'createReceiptChecker'),
    choose(given.images, 'IMAGE_ADAPTER', 'createImageStore'),
  ]);
  if (!mailer) throw StartupError.listing(['MAIL_ADAPTER is required']);
  return { mailer, sms, billing, images };
}

/** `loadAdapters`, with the server's own for those that nobody chose. */
export async function completeAdapters(
  { environment, DATA_DIR }: Settings,
  given: Partial<Adapters>,
): Promise<Adapters> {
  const { mailer, sms = null, billing = null, images } = await loadAdapters(environment, given);
  return {
    clock: given.clock ?? new SystemClock(),
    mailer,
    sms,
    billing,
    images: images ?? new FolderImageStore(join(DATA_DIR, 'images')),
  };
}

async function load<T>(environment: Environment, setting: AdapterSetting, factory: string) {
  const file = environment[setting];
  if (!file) return undefined;
  const shape = z.object({
    [factory]: z.custom<Factory<T>>((value) => typeof value === 'function'),
  });
  try {
    const create = shape.safeParse(await import(pathToFileURL(file).href)).data?.[factory];
    if (!create) throw new Error(`${file} does not export ${factory}`);
    return await create(environment);
  } catch (error) {
    if (error instanceof StartupError) throw error;
    throw new StartupError(`${setting} could not be loaded: ${String(error)}`);
  }
}
