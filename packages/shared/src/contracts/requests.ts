import { z } from 'zod';
import { optionalText } from '../fields/text';
import { idSchema } from '../http/common';
import { endpoint } from '../http/endpoint';
import { MAX_LENGTH } from '../limits';
import { partnershipAction, partnershipSchema } from './partnerships';

export const newRequestSchema = z.object({
  requesterAppId: idSchema,
  recipientAppId: idSchema,
  note: optionalText({ max: MAX_LENGTH.requestNote, multiline: true }),
  clientId: idSchema.optional(),
});

export const requestEndpoints = {
  sendRequest: endpoint({
    method: 'POST',
    path: '/partnerships',
    summary: 'Offer one of my apps in a swap for another developer’s',
    status: 201,
    body: newRequestSchema,
    reply: partnershipSchema,
  }),
  acceptRequest: partnershipAction('accept', 'Accept an incoming request; day 1 starts today'),
  declineRequest: partnershipAction('decline', 'Decline an incoming request'),
  cancelRequest: partnershipAction('cancel', 'Cancel my outgoing request'),
};
