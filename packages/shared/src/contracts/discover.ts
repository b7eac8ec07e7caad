import { z } from 'zod';
import { categorySchema } from '../categories';
import { plainText } from '../fields/text';
import { countSchema, cursorQuery, idParams, idSchema, pageOf, queryParam } from '../http/common';
import { endpoint } from '../http/endpoint';
import { MAX_LENGTH } from '../limits';
import { appLabelSchema, appSchema } from './apps';
import { developerProfileSchema, developerSchema } from './users';

export const DISCOVER_SORTS = ['newest', 'reliable'] as const;
export type DiscoverSort = (typeof DISCOVER_SORTS)[number];

/** Where the caller stands with an app: I asked, they asked, or we are swapping. */
export const standingSchema = z.enum(['requested', 'incoming', 'partners']);
export type Standing = z.output<typeof standingSchema>;

/** Another developer's app, as Discover shows it. */
export const listingSchema = appSchema.extend({
  owner: developerSchema,
  boosted: z.boolean(),
  standing: standingSchema.nullable(),
});
export type Listing = z.output<typeof listingSchema>;

/** Never more exact than this, so that nobody can be watched. */
export const lastActiveSchema = z.enum(['today', 'this_week', 'last_week', 'earlier']);
export type LastActive = z.output<typeof lastActiveSchema>;

export const listingDetailSchema = listingSchema.extend({
  owner: developerProfileSchema.extend({ lastActive: lastActiveSchema }),
  testerCount: countSchema,
  otherApps: z.array(appLabelSchema),
  openSwaps: z
    .array(z.object({ partnershipId: idSchema, myAppId: idSchema, standing: standingSchema }))
    .describe('Pending and active partnerships between this app and mine.'),
  myAppsOwnerTests: z.array(idSchema).describe('My apps that this owner already tests.'),
});
export type ListingDetail = z.output<typeof listingDetailSchema>;

export const discoverEndpoints = {
  discoverApps: endpoint({
    method: 'GET',
    path: '/apps',
    summary: 'Browse or search other developers’ listed apps, boosted ones first',
    query: cursorQuery.extend({
      category: queryParam(categorySchema),
      q: queryParam(plainText({ max: MAX_LENGTH.search, multiline: true })),
      sort: queryParam(z.enum(DISCOVER_SORTS, 'Sort by newest or reliable.')),
    }),
    reply: pageOf(listingSchema),
  }),
  getApp: endpoint({
    method: 'GET',
    path: '/apps/:id',
    summary: 'Read an app with its owner’s record',
    params: idParams,
    reply: listingDetailSchema,
  }),
  suggestPartners: endpoint({
    method: 'GET',
    path: '/apps/:id/suggestions',
    summary: 'Suggest partners for my app, one app per person',
    params: idParams,
    query: cursorQuery,
    reply: pageOf(listingSchema),
  }),
};
