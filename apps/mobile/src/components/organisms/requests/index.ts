export { ButtonCaption } from './ButtonCaption';
export { DayOneNotice, ShortDayNote } from './DayOneNotice';
export { OwnerRecord } from './OwnerRecord';
export { PartnerSummary } from './PartnerSummary';
export { answeredAt, PastRequestRow, RequestFate } from './PastRequestRow';
export { RequestCard } from './RequestCard';
export { StandingBadge, type Standing } from './StandingBadge';
export { WaitingMove } from './WaitingMove';
