import { z } from 'zod';
import { categorySchema } from '../categories';
import { plainText } from '../fields/text';
import { countSchema, cursorQuery, idParams, pageOf, queryParam } from '../http/common';
import { endpoint } from '../http/endpoint';
import { MAX_LENGTH } from '../limits';
import { appLabelSchema, appSchema } from './apps';
import { developerProfileSchema, developerSchema } from './users';

export const DISCOVER_SORTS = ['newest', 'reliable'] as const;
export type DiscoverSort = (typeof DISCOVER_SORTS)[number];

/** Another developer's app, as Discover shows it. */
export const listingSchema = appSchema.extend({
  owner: developerSchema,
  boosted: z.boolean(),
});
export type Listing = z.output<typeof listingSchema>;

/** Never more exact than this, so that nobody can be watched. */
export const lastActiveSchema = z.enum(['today', 'this_week', 'last_week', 'earlier']);
export type LastActive = z.output<typeof lastActiveSchema>;

export const listingDetailSchema = listingSchema.extend({
  owner: developerProfileSchema.extend({ lastActive: lastActiveSchema }),
  testerCount: countSchema,
  otherApps: z.array(appLabelSchema),
});
export type ListingDetail = z.output<typeof listingDetailSchema>;

export const suggestionSchema = listingSchema.extend({
  owner: developerSchema.extend({ lastActive: lastActiveSchema }),
  testerCount: countSchema,
});
export type Suggestion = z.output<typeof suggestionSchema>;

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
    reply: pageOf(listingSchema).extend({
      isClose: z.boolean().describe('Nothing matched as typed, so a typo in a name was forgiven.'),
    }),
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
    reply: pageOf(suggestionSchema),
  }),
};
