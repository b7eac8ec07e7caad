// A browser has no secure store. This is localStorage, guarded by the server's strict CSP.
export { default as secrets } from '@react-native-async-storage/async-storage';
