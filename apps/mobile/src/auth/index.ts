export { forgetAccount, signOut, signOutEverywhere, useUnsentCount } from './signOut';
export { useAuth } from './useAuth';
export { useServiceInfo } from './useServiceInfo';
