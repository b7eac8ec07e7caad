export { BoostedAppSheet } from './BoostedAppSheet';
export { BoostPitch } from './BoostPitch';
export { BoostSummary } from './BoostSummary';
