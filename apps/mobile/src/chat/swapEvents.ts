import { TEST_DAYS, type Evidence, type Partnership } from '@turnabout/shared';
import type { SwapEventKind } from '@/components/organisms/chat';
import { firstNameOf } from './firstName';

export type SwapEvent = {
  key: string;
  at: number;
  kind: SwapEventKind;
  label: string;
  href: string;
};

export const dayRoute = (partnershipId: string, isMine: boolean, dayNumber: number) =>
  `/partnerships/${partnershipId}/day?side=${isMine ? 'mine' : 'partner'}&day=${dayNumber}`;

const closingLabel = ({ status, closeCause, endedBy, partner }: Partnership, name: string) => {
  if (status === 'completed') return `All ${TEST_DAYS} days are done`;
  if (closeCause === 'account_deleted') return 'Your partner deleted their account';
  return `${endedBy === partner.id ? name : 'You'} left the partnership`;
};

/** What has happened in a swap, oldest first. Nothing stores it: it is read off the records. */
export const swapEventsOf = (swap: Partnership, proofs: readonly Evidence[]): SwapEvent[] => {
  const name = firstNameOf(swap.partner.displayName);
  const events: SwapEvent[] = [];
  const adder =
    (source: string, href: string) =>
    (kind: SwapEventKind, at: string | null | undefined, label: string) => {
      if (at) events.push({ key: `${kind} ${source}`, at: Date.parse(at), kind, label, href });
    };

  const detail = `/partnerships/${swap.id}`;
  adder('swap', detail)('started', swap.acceptedAt, 'The swap started');
  adder('me', detail)(
    'obstacle',
    swap.myProgress.obstacle?.reportedAt,
    'You couldn’t install their app',
  );
  adder('partner', detail)(
    'obstacle',
    swap.partnerProgress.obstacle?.reportedAt,
    `${name} couldn’t install your app`,
  );

  for (const { id, testerId, dayNumber, state, autoApproved, submittedAt, reviewedAt } of proofs) {
    const isMine = testerId !== swap.partner.id;
    const add = adder(id, dayRoute(swap.id, isMine, dayNumber));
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
  adder('swap', detail)(closing, swap.closedAt, closingLabel(swap, name));
  return events.sort((one, other) => one.at - other.at);
};
