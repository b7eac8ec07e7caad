import { screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';
import type { ComponentType } from 'react';
import { TOKENS_KEY } from '@/api/Session';
import { useCurrentLink } from '@/navigation/useCurrentLink';
import type { TestDeveloper } from './developers';
import { render } from './render';
import { keystore } from './secureStore';

let href = '';

const RouteWatcher = ({ children }) => {
  href = useCurrentLink();
  return children;
};

/** The open route, with its query. */
export const currentRoute = () => href;

type Launch = {
  /** Who is already signed in on the phone. */
  as?: TestDeveloper;
  /** Added to the real routes, or put in their place, by file name: `(signed-in)/form`. */
  routes?: Record<string, ComponentType>;
};

const APP_DIR = join(__dirname, '../../app');

/** What Metro's `require.context` gives the router. Its own test helper insists on fake timers. */
const routeFiles = (extra: Record<string, ComponentType>) => {
  const loaders = new Map([
    ...readdirSync(APP_DIR, { recursive: true })
      .filter((file) => file.endsWith('.tsx'))
      .map((file) => [`./${file.replaceAll(sep, '/')}`, () => require(join(APP_DIR, file))]),
    ...Object.entries(extra).map(([name, route]) => [`./${name}.tsx`, () => ({ default: route })]),
  ]);
  return Object.assign((file) => loaders.get(file)(), { keys: () => [...loaders.keys()] });
};

/** Starts the whole app at `url`, against the real server. */
export const renderApp = (url = '/', { as, routes = {} }: Launch = {}) => {
  if (as) keystore.set(TOKENS_KEY, JSON.stringify(as.tokens));
  const context = routeFiles(routes);
  return render(<ExpoRoot context={context} location={url} wrapper={RouteWatcher} />);
};

/** Closes the app and starts it again with only what it had saved. */
export const restartApp = async (url = '/', launch: Launch = {}) => {
  await screen.unmountAsync();
  return renderApp(url, launch);
};
