export { OperatorContact } from './OperatorContact';
export { PRIVACY_NOTICE } from './privacy';
export { TERMS } from './terms';
