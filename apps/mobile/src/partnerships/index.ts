export { openPartnershipsQuery, showPartnership } from './queries';
export { useActivePartnerships } from './useActivePartnerships';
export { usePartnership } from './usePartnership';
