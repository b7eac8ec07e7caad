export { Notices } from './Notices';
export { openPlace } from './openPlace';
export { askPermission } from './permission';
export { PermissionCallout } from './PermissionCallout';
export { routeOf } from './places';
export { tray } from './tray';
export { useActivity } from './useActivity';
