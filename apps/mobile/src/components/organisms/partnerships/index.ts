export { Prompt } from './Prompt';
export { QuietPartner } from './QuietPartner';
export { SideCard } from './SideCard';
export { SwapCard } from './SwapCard';
export { SwapOutcome } from './SwapOutcome';
export { TodayBadge } from './TodayBadge';
export { TodayCard, type TodayCounts } from './TodayCard';
export { datesOf, isolated } from './wording';
