import type { Listing, OwnApp } from '@turnabout/shared';
import { sendRequest } from '@/requests/queuedMove';

export type Asked = { listing: Listing; entryId: string };

/** Offers one of my apps for each of these. */
export const askAll = (myApp: OwnApp, listings: Listing[], note?: string): Promise<Asked[]> =>
  Promise.all(
    listings.map(async (listing) => ({
      listing,
      entryId: await sendRequest({ myApp, partnerApp: listing, partner: listing.owner }, note),
    })),
  );
