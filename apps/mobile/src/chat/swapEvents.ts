import { DELETED_USER_NAME, TEST_DAYS, type Evidence, type Partnership } from '@turnabout/shared';
import type { SwapEventKind } from '@/components/organisms/chat';

/** The day that an event opens. Without one it opens the partnership. */
type Place = { side?: 'mine' | 'partner'; dayNumber?: number };

export type SwapEvent = Place & { key: string; at: number; kind: SwapEventKind; label: string };

const shortName = (name: string) => (name === DELETED_USER_NAME ? name : name.replace(/\s.*/, ''));

const closingLabel = ({ status, closeCause, endedBy, partner }: Partnership, name: string) => {
  if (status === 'completed') return `All ${TEST_DAYS} days are done`;
  if (closeCause === 'account_deleted') return 'Your partner deleted their account';
  return `${endedBy === partner.id ? name : 'You'} left the partnership`;
};

/** What has happened in a swap, oldest first. Nothing stores it: it is read off the records. */
export const swapEventsOf = (swap: Partnership, proofs: readonly Evidence[]): SwapEvent[] => {
  const name = shortName(swap.partner.displayName);
  const events: SwapEvent[] = [];
  const adder =
    (source: string, place?: Place) =>
    (kind: SwapEventKind, at: string | null | undefined, label: string) => {
      if (at) events.push({ key: `${kind} ${source}`, at: Date.parse(at), kind, label, ...place });
    };

  adder('swap')('started', swap.acceptedAt, 'The swap started');
  adder('me')('obstacle', swap.myProgress.obstacle?.reportedAt, 'You couldn’t install their app');
  adder('partner')(
    'obstacle',
    swap.partnerProgress.obstacle?.reportedAt,
    `${name} couldn’t install your app`,
  );

  for (const { id, testerId, dayNumber, state, autoApproved, submittedAt, reviewedAt } of proofs) {
    const isMine = testerId !== swap.partner.id;
    const add = adder(id, { side: isMine ? 'mine' : 'partner', dayNumber });
    const day = `day ${dayNumber}`;
    add('submitted', submittedAt, `${isMine ? 'You' : name} submitted ${day}`);
    if (autoApproved)
      add('approved', reviewedAt, `${isMine ? 'Your' : `${name}’s`} ${day} approved itself`);
    else if (state !== 'submitted') {
      add(
        state,
        reviewedAt,
        isMine ? `${name} ${state} your ${day}` : `You ${state} ${name}’s ${day}`,
      );
    }
  }

  const closing = swap.status === 'completed' ? 'completed' : 'left';
  adder('swap')(closing, swap.closedAt, closingLabel(swap, name));
  return events.sort((one, other) => one.at - other.at);
};
