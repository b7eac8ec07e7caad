import type { FastifyInstance } from 'fastify';
import type { MovableClock } from '../../clock/movable.clock';
import type { Outbox } from '../../outbox/outbox';
import type { Ledger } from '../ledger';

/** What the samples are given of the server that they live in. */
export interface Stage {
  fastify: FastifyInstance;
  clock: MovableClock;
  outbox: Outbox;
  ledger: Ledger;
  /** Aborts when the server begins to stop. */
  signal: AbortSignal;
}
