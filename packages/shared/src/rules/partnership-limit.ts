import { MAX_ACTIVE_PARTNERSHIPS } from '../limits';

export const isAtPartnershipLimit = (activeCount: number): boolean =>
  activeCount >= MAX_ACTIVE_PARTNERSHIPS;
