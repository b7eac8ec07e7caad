export { updateApp, useMyApp, useMyApps } from './queries';
export { addAppRoute, MY_APPS_ROUTE } from './routes';
export { setListed } from './setListed';
