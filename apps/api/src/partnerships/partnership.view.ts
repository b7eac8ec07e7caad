import { type Attempt, dayNumberAt, daysOf, TEST_DAYS } from '@turnabout/shared';
import type { MemberRow } from './partnership.query';
import { closingByClock } from './reckoning';
import { type PartnershipRow, spanOf } from './swap';

type Progress = MemberRow['mine'] | undefined;

export function daysView(
  partnership: Pick<PartnershipRow, 'status' | 'startDate' | 'closedAt'>,
  myAttempts: Attempt[],
  partnerAttempts: Attempt[],
  now: Date,
) {
  const span = spanOf(partnership);
  return {
    dayNumber:
      span.startDate === null
        ? null
        : Math.min(dayNumberAt(span.startDate, span.endedAt ?? now), TEST_DAYS),
    myDays: daysOf(span, myAttempts, now),
    partnerDays: daysOf(span, partnerAttempts, now),
  };
}

export function obstacleOf(side: Progress) {
  return side?.obstacle && side.obstacleReportedAt
    ? {
        cause: side.obstacle,
        reportedAt: side.obstacleReportedAt,
        clearedAt: side.obstacleClearedAt,
      }
    : null;
}

function progressOf(side: Progress, playEmail: string | null) {
  return {
    playEmail: side?.playEmailSharedAt ? playEmail : null,
    admittedAt: side?.admittedAt ?? null,
    optedInAt: side?.optedInAt ?? null,
    installedAt: side?.installedAt ?? null,
    obstacle: obstacleOf(side),
    nudgedAt: side?.nudgedAt ?? null,
  };
}

/** A partnership as one member sees it now, whether or not it has been settled yet. */
export function toView(row: MemberRow, now: Date) {
  const { partner, myApp, partnerApp } = row;
  // Added to the row in place: copying it took a twentieth of the time of a whole list.
  const partnership: PartnershipRow = Object.assign(
    row.partnership,
    closingByClock(row.partnership, now),
  );
  return Object.assign(
    partnership,
    daysView(partnership, row.myAttempts, row.partnerAttempts, now),
    {
      direction: partnership.requesterId === partner.id ? 'incoming' : 'outgoing',
      partner,
      myApp,
      partnerApp:
        partnership.status === 'active' ? partnerApp : { ...partnerApp, instructions: null },
      myProgress: progressOf(row.mine, row.myPlayEmail),
      partnerProgress: progressOf(row.theirs, partner.playEmail),
    } as const,
  );
}
