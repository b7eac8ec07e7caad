import { MINUTE_MS } from '@turnabout/shared';

export const TEN_MINUTES = 10 * MINUTE_MS;

/** Newest first. */
export const digestsTo = (server, { email }) =>
  server.outbox.list(email).filter(({ code }) => !code);

export const stopLinkIn = ({ text }) => new URL(/To stop them: (\S+)/.exec(text)[1]);
