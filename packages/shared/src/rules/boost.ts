import { BOOST_DAYS, DAY_MS } from '../limits';
import type { Instant } from './days';

type Boostable = { boostUntil: Instant | null };

/** When the app's Boost ends, or null if none is running. */
export const runningBoostEnd = ({ boostUntil }: Boostable, now: Date): Date | null =>
  boostUntil !== null && new Date(boostUntil) > now ? new Date(boostUntil) : null;

/** A new Boost starts where the running one ends. */
export const boostEndAfterPurchase = (app: Boostable, now: Date): Date =>
  new Date((runningBoostEnd(app, now) ?? now).getTime() + BOOST_DAYS * DAY_MS);
