export { serverNow, toServerTime } from './serverClock';
export { useNow } from './useNow';
export * from './wording';
