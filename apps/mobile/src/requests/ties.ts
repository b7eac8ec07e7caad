import {
  MAX_OUTGOING_REQUESTS,
  requestExpiresAt,
  type Instant,
  type Partnership,
} from '@turnabout/shared';
import type { Standing } from '@/components/organisms/requests';
import type { OutboxEntry } from '@/offline';
import { pairKeyOf, type Move, type Pair } from './moves';

/** An open request or swap between an app of mine and someone else's, as I last left it. */
export type Tie = Pair & {
  /** Null until the server has the request. */
  id: string | null;
  direction: Partnership['direction'];
  partner: { activeCount?: number };
  /** Null once I have declined or cancelled it. */
  standing: Standing | null;
  note: string | null;
  createdAt: Instant;
  waiting?: { move: Move['type']; entryId: string };
};

const standingOf = ({ status, direction }: Partnership): Standing => {
  if (status === 'active') return 'partners';
  return direction === 'incoming' ? 'incoming' : 'requested';
};

const isAimedAt = (tie: Tie, id: string | null) =>
  id ? tie.id === id : tie.standing === 'requested';

/** What the server last said, with the moves that wait in the outbox played over it. */
export const drawTies = (open: Partnership[], entries: OutboxEntry<Move>[], now: Date): Tie[] => {
  const ties: Tie[] = open
    .filter(({ status, createdAt }) => status === 'active' || requestExpiresAt(createdAt) > now)
    .map((swap) => ({ ...swap, standing: standingOf(swap) }));
  const byPair = new Map(ties.map((tie) => [pairKeyOf(tie), tie]));

  for (const { id: entryId, payload: move, queuedAt, refusal } of entries) {
    if (refusal) continue;
    const key = pairKeyOf(move);
    const known = byPair.get(key);
    const waiting = { move: move.type, entryId };
    if (move.type === 'send') {
      const sent = { id: null, direction: 'outgoing', standing: 'requested' } as const;
      if (!known?.standing) byPair.set(key, { ...move, ...sent, createdAt: queuedAt, waiting });
    } else if (known && known.standing !== 'partners' && isAimedAt(known, move.id)) {
      byPair.set(key, { ...known, standing: move.type === 'accept' ? 'partners' : null, waiting });
    }
  }
  return [...byPair.values()];
};

type Dated = Pick<Tie, 'createdAt'>;

export const newestFirst = (one: Dated, other: Dated): number =>
  new Date(other.createdAt).getTime() - new Date(one.createdAt).getTime();

const MOST_PRESSING: Standing[] = ['incoming', 'partners', 'requested'];

/** The tie that says where I stand with someone's app. */
export const tieWith = (ties: Tie[], appId: string): Tie | undefined =>
  MOST_PRESSING.flatMap((wanted) =>
    ties.filter(({ standing, partnerApp }) => standing === wanted && partnerApp.id === appId),
  )[0];

/** The distinct people who stand like this toward an app of mine. */
export const peopleWho = (ties: Tie[], myAppId: string, ...standings: Standing[]): Set<string> =>
  new Set(
    ties
      .filter(
        ({ myApp, standing }) => myApp.id === myAppId && standings.some((it) => it === standing),
      )
      .map(({ partner }) => partner.id),
  );

export const countTies = (ties: Tie[], standing: Standing): number =>
  ties.filter((tie) => tie.standing === standing).length;

/** How many more requests I may have waiting. */
export const roomToAsk = (ties: Tie[]): number =>
  MAX_OUTGOING_REQUESTS - countTies(ties, 'requested');
