export { copyText, shareText } from './copyAndShare';
export { LinkSheet } from './LinkSheet';
export { openLink } from './openLink';
