import { messages } from '../db/schema';

const { id, partnershipId, senderId, clientId, seq, text, tag, sentAt } = messages;

/** A message as it is shown, less its quote. */
export const messageColumns = { id, partnershipId, senderId, clientId, seq, text, tag, sentAt };
