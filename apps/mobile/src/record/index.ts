export { explainRecord, RecordSheet } from './RecordSheet';
