export { goBack } from './goBack';
export { TabScreen } from './TabScreen';
export { useLeaveGuard } from './useLeaveGuard';
