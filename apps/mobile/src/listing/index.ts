export { updateApp, useMyApp, useMyApps } from './queries';
export { addAppRoute, MY_APPS_ROUTE, openAppPage } from './routes';
export { setListed } from './setListed';
