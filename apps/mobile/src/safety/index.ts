export { useForgetDeletedPartners } from './deletedPartners';
export { blockedQuery } from './queries';
export { UnblockSheet } from './UnblockSheet';
export { useSafety } from './useSafety';
