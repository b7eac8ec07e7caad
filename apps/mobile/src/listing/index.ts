export { myAppsQuery, updateApp, useMyApp, useMyApps } from './queries';
export { shareRecruitingPost } from './recruitingPost';
export { addAppRoute, MY_APPS_ROUTE } from './routes';
export { setListed } from './setListed';
