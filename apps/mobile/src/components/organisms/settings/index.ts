export { AccountCard } from './AccountCard';
export { MyRecord } from './MyRecord';
