import { todayEndsAt } from '@turnabout/shared';
import { httpClient } from '../support/http-client';
import { runStart } from '../support/start-command';
import { temporaryFolder } from '../support/temporary-folder';
import { test } from './support';
import { findSwapAgain, runSwap } from './support/journey';
import { openPhone } from './support/phone';

test(
  'two people run a swap from the start command, and find it there after a restart',
  { timeout: 600_000 },
  async ({ browser }) => {
    const DATA_DIR = temporaryFolder();
    const firstRun = runStart({ DATA_DIR });
    const url = await firstRun.url();
    const dev = httpClient(url);
    const newPhone = () => openPhone(browser, url, undefined, {});
    const readCode = async (email) => (await dev.get(`/dev/outbox?to=${email}`)).body.items[0].code;
    // From midnight, so that day 1 cannot end during the test.
    await dev.post('/dev/clock', { advanceMs: +todayEndsAt(Date.now()) - Date.now() });

    const phones = [await newPhone(), await newPhone()];
    await runSwap(phones, readCode);
    for (const phone of phones) await phone.context().close();

    await firstRun.stop();
    await runStart({ DATA_DIR, PORT: new URL(url).port }).url();
    await findSwapAgain(await newPhone(), readCode);
  },
);
