import { Injectable } from '@nestjs/common';
import { listingSchema, runningBoostEnd } from '@turnabout/shared';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { toListing } from './listing.columns';

const MAX_CACHED_CHARACTERS = 4_000_000;

const cardSchema = z.compile(
  z.looseObject({
    ownerId: z.string(),
    createdAt: z.string(),
    boostUntil: z.string().nullable(),
  }),
);
const compiledListingSchema = z.compile(listingSchema);

interface CacheEntry {
  json: string;
  boostUntil: Date | null;
  boosted: boolean;
}

/**
 * Converts a row of `cardColumns` to a `Listing`, both as JSON text. Most viewers get the same rows,
 * so results are cached. The key is the whole row, so a changed row is always a cache miss.
 */
@Injectable()
export class ListingSerializer {
  private readonly cache = new LRUCache<string, CacheEntry>({
    maxSize: MAX_CACHED_CHARACTERS,
    sizeCalculation: ({ json }, cardJson) => json.length + cardJson.length,
  });

  serializeCard(cardJson: string, now: Date): string {
    const cached = this.cache.get(cardJson);
    // `boosted` is the only field that depends on `now`.
    if (cached && cached.boosted === (runningBoostEnd(cached, now) !== null)) return cached.json;

    const listing = toListing(cardSchema.parse(JSON.parse(cardJson)), now);
    const json = JSON.stringify(compiledListingSchema.parse(listing));
    this.cache.set(cardJson, { json, boostUntil: listing.boostUntil, boosted: listing.boosted });
    return json;
  }
}
