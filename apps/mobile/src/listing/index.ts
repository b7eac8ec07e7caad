export { myAppsQuery, updateApp, useMyApps } from './queries';
