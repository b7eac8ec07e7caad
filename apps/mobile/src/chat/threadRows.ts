import { MINUTE_MS, type Message, type MessageTag } from '@turnabout/shared';
import dayjs from 'dayjs';
import type { Bubble, Delivery } from '@/components/organisms/chat';
import type { OutboxEntry } from '@/offline';
import type { UnsentMessage } from './client/ChatClient';
import type { ThreadView } from './client/Thread';
import type { SwapEvent } from './swapEvents';

const GROUP_GAP_MS = 5 * MINUTE_MS;

export type MessageRow = Bubble & { type: 'message'; key: string; at: number; stored?: Message };
type EventRow = SwapEvent & { type: 'event' };
type RefusalRow = {
  type: 'refusal';
  key: string;
  at: number;
  entryId: string;
  text: string;
  reason: string;
};

/**
 * Rows are flat, so that a shallow comparison says whether one must be drawn again. A bubble
 * depends on nothing after it: the time under a group is a row of its own.
 */
export type ThreadRow =
  | MessageRow
  | EventRow
  | RefusalRow
  | { type: 'intro' | 'openers'; key: string }
  | { type: 'day'; key: string; at: number }
  | { type: 'unread'; key: string; count: number }
  | { type: 'stamp'; key: string; at: number; delivery?: Delivery };

export type Unread = { afterSeq: number; count: number };

type Sources = {
  view: ThreadView;
  unsent: readonly OutboxEntry<UnsentMessage>[];
  /** By message id, the tags that wait in the outbox. */
  newTags: ReadonlyMap<string, { tag: MessageTag | null }>;
  events: readonly SwapEvent[];
  myId: string;
  seenSeq: number;
  unread?: Unread;
  isWritable: boolean;
};

/** Messages keep the server's order whatever their times say. Events fit in between by time. */
const storedRows = ({ view, events, newTags, myId }: Sources): (MessageRow | EventRow)[] => {
  const waiting = events.map((event): EventRow => ({ type: 'event', ...event }));
  const rows = view.messages.flatMap((stored, index): (MessageRow | EventRow)[] => {
    const { id, senderId, clientId, text, quote } = stored;
    const at = Date.parse(stored.sentAt);
    const earlier = waiting.splice(0, waiting.filter((event) => event.at <= at).length);
    const { tag } = newTags.get(id) ?? stored;
    const bubble = { text, tag, quote, isMine: senderId === myId, continues: false };
    return [
      ...(index === 0 && view.hasOlder ? [] : earlier),
      { type: 'message', key: `${senderId} ${clientId}`, at, stored, ...bubble },
    ];
  });
  return view.hasNewer ? rows : [...rows, ...waiting];
};

const unsentRows = ({ unsent, myId }: Sources, shown: readonly ThreadRow[]) =>
  unsent.flatMap(({ id, payload, queuedAt: at, refusal }): (MessageRow | RefusalRow)[] => {
    const { clientId, text, tag, quote } = payload;
    const key = `${myId} ${clientId}`;
    if (shown.some((row) => row.key === key)) return [];

    const row = {
      type: 'message',
      key,
      at,
      text,
      tag,
      quote,
      isMine: true,
      continues: false,
    } as const;
    if (!refusal) return [{ ...row, unsent: 'sending' }];
    return [
      { ...row, unsent: 'refused' },
      { type: 'refusal', key: `refusal ${key}`, at, entryId: id, text, reason: refusal.message },
    ];
  });

const belongTogether = (one?: ThreadRow, next?: ThreadRow) =>
  one?.type === 'message' &&
  next?.type === 'message' &&
  one.isMine === next.isMine &&
  next.unsent !== 'refused' &&
  next.at - one.at < GROUP_GAP_MS;

const deliveryOf = ({ isMine, stored }: MessageRow, seenSeq: number): Delivery | undefined => {
  if (!isMine) return undefined;
  if (!stored) return 'Sending';
  return stored.seq <= seenSeq ? 'Seen' : 'Sent';
};

const withDividers = (timed: (MessageRow | EventRow | RefusalRow)[], { view, unread }: Sources) => {
  const firstUnread =
    unread && (view.messages[0]?.seq ?? Infinity) <= unread.afterSeq + 1
      ? timed.find(
          (row) =>
            row.type === 'message' && !row.isMine && (row.stored?.seq ?? 0) > unread.afterSeq,
        )
      : undefined;
  // A divider above the oldest loaded message would move when more load, and drag the list along.
  let dayEnd = view.hasOlder ? dayjs(timed[0]?.at).endOf('day').valueOf() : 0;

  const rows: ThreadRow[] = [];
  for (const row of timed) {
    if (row.at > dayEnd) {
      dayEnd = dayjs(row.at).endOf('day').valueOf();
      rows.push({ type: 'day', key: `day ${dayEnd}`, at: dayEnd });
    }
    if (unread && row === firstUnread)
      rows.push({ type: 'unread', key: 'unread', count: unread.count });
    rows.push(row);
  }
  return rows;
};

/** All that a thread shows, oldest first. */
export const threadRowsOf = (sources: Sources): ThreadRow[] => {
  const { view, unsent, seenSeq, isWritable } = sources;
  const stored = storedRows(sources);
  const timed = view.isLatest ? [...stored, ...unsentRows(sources, stored)] : stored;

  const rows = withDividers(timed, sources).flatMap((row, index, all): ThreadRow[] => {
    if (row.type !== 'message') return [row];
    const bubble = { ...row, continues: belongTogether(all[index - 1], row) };
    if (row.unsent === 'refused' || belongTogether(row, all[index + 1])) return [bubble];
    return [
      bubble,
      { type: 'stamp', key: `stamp ${row.key}`, at: row.at, delivery: deliveryOf(row, seenSeq) },
    ];
  });

  const isEmpty = view.messages.length === 0 && !view.hasNewer && unsent.length === 0;
  if (!view.hasOlder) rows.unshift({ type: 'intro', key: 'intro' });
  if (isEmpty && isWritable) rows.push({ type: 'openers', key: 'openers' });
  return rows;
};
