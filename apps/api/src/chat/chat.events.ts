import { messageSchema } from '@turnabout/shared';
import { z } from 'zod';
import { defineEvent } from '../events/events';

/** `userId` acted, and `partnerId` is the other member. */
const members = z.object({ partnershipId: z.string(), userId: z.string(), partnerId: z.string() });

export const messageStored = defineEvent('message_stored', members.extend({ id: z.string() }));

export const messageTagged = defineEvent(
  'message_tagged',
  members.extend({ seq: z.int(), tag: messageSchema.shape.tag, revision: z.int() }),
);

export const markerMoved = defineEvent('marker_moved', members.extend({ upToSeq: z.int() }));

export const typed = defineEvent('typed', members);
