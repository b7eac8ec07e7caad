export { BlockedRow } from './BlockedRow';
