import {
  appLabelSchema,
  developerSchema,
  idSchema,
  testerNeedsSchema,
  type AppLabel,
} from '@turnabout/shared';
import { z } from 'zod';

/** The two apps of a request and the other developer: enough to draw it with no connection. */
const pairSchema = z.object({
  myApp: appLabelSchema,
  partnerApp: appLabelSchema.extend({ needs: testerNeedsSchema }),
  partner: developerSchema,
});
export type Pair = z.output<typeof pairSchema>;

/** Something done to a request, as the outbox keeps it. */
export const moveSchema = z.discriminatedUnion('type', [
  pairSchema.extend({ type: z.literal('send'), clientId: idSchema, note: z.string().nullable() }),
  pairSchema.extend({
    type: z.enum(['accept', 'decline', 'cancel']),
    /** Null for a request that was cancelled before the server had confirmed it. */
    id: idSchema.nullable(),
  }),
]);
export type Move = z.output<typeof moveSchema>;

export const pairKeyOf = ({ myApp, partnerApp }: Record<'myApp' | 'partnerApp', AppLabel>) =>
  `${myApp.id} ${partnerApp.id}`;

export const failureOf = ({ type, partnerApp }: Move): string =>
  `Couldn’t ${type} the request ${type === 'send' || type === 'cancel' ? 'to' : 'from'} ${partnerApp.name}`;
