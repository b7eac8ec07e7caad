export { ListingCard } from './ListingCard';
export { ListingIntro } from './ListingIntro';
export { OtherApps } from './OtherApps';
export { OwnerSection } from './OwnerSection';
export { SortButton } from './SortButton';
export { TestFacts } from './TestFacts';
