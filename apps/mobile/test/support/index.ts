export { fillStorage, stored, storedBytes, storedKeys } from './androidStorage';
export { setAppState } from './appState';
export * from './developers';
export { fill, findHeading, press } from './gestures';
export { network } from './network';
export { render } from './render';
export { currentRoute, renderApp, restartApp } from './renderApp';
export { keystore } from './secureStore';
export { shade } from './systemNotifications';
