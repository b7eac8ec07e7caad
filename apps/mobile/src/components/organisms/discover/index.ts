export { ListingCard } from './ListingCard';
