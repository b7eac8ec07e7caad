export { ProofDetails } from './ProofDetails';
export { ProofTitle } from './ProofTitle';
export { UndoBar } from './UndoBar';
export { VerdictButtons } from './VerdictButtons';
