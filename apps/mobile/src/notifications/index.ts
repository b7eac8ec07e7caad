export { lastCallId, type TimedNotice } from './notice';
export { Notices } from './Notices';
export { askPermission } from './permission';
export { PermissionCallout } from './PermissionCallout';
export { routeOf } from './places';
export { tray } from './tray';
export { useActivity } from './useActivity';
