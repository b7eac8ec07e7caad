export { ResultRow } from './ResultRow';
export { SuggestionRow } from './SuggestionRow';
export { TesterTally } from './TesterTally';
