export { useActivePartnerships } from './useActivePartnerships';
export { usePartnership } from './usePartnership';
