export { OBSTACLE_WORDING } from './obstacles';
export { Step } from './Step';
export { describeProgress, TesterStatus } from './TesterStatus';
