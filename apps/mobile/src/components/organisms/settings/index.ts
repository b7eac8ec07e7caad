export { AccountCard } from './AccountCard';
export { DeletionFacts } from './DeletionFacts';
export { MyRecord } from './MyRecord';
export { StaggerChart } from './StaggerChart';
