export { ResultRow } from './ResultRow';
export { SuggestionRow } from './SuggestionRow';
