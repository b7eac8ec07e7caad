import { ApiError } from '../http/api.error';
import type { PartnershipRow } from '../partnerships/swap';

function fateOf({ status, acceptedAt, closeCause }: PartnershipRow): string {
  if (acceptedAt) return 'has already been accepted';
  if (status === 'declined') return 'has already been declined';
  return closeCause === 'expired' ? 'has expired' : 'was cancelled';
}

export function requirePending(request: PartnershipRow): void {
  if (request.status !== 'pending') {
    throw ApiError.conflict('not_pending', `This request ${fateOf(request)}.`);
  }
}

/** Names the open partnership that two apps already have, so that the app can lead to it. */
export function pairIsTaken({ id, status, requesterId }: PartnershipRow, userId: string): ApiError {
  const details = { existingId: id };
  if (status === 'active') {
    return ApiError.conflict('already_partners', 'These two apps are already partners.', details);
  }
  return requesterId === userId
    ? ApiError.conflict('already_requested', 'You have already asked for this swap.', details)
    : ApiError.conflict(
        'crossed_request',
        'They have already asked you for this swap. Accept their request instead.',
        details,
      );
}
