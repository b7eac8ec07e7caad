import { expect } from 'vitest';
import { test } from '../browser/support';
import { findSwapAgain, runSwap } from '../browser/support/journey';
import { openPhone } from '../browser/support/phone';
import { clearOfMidnight } from './support/real-time';
import { startSite } from './support/site';

test(
  'two people on two instances run a swap, with real mail and S3',
  { timeout: 900_000 },
  async ({ browser }) => {
    await clearOfMidnight();
    const { instances, mail, bucket, addInstance } = await startSite({
      settings: { BILLING_ADAPTER: undefined },
    });
    const phoneOn = ({ url }) => openPhone(browser, url, undefined, {});

    const phones = await Promise.all(instances.map(phoneOn));
    await runSwap(phones, mail.codeFor);
    for (const phone of phones) await phone.context().close();
    expect(await bucket.imageKeys()).toHaveLength(8);

    await Promise.all(instances.map(({ stop }) => stop()));
    await findSwapAgain(await phoneOn(await addInstance()), mail.codeFor);
  },
);
