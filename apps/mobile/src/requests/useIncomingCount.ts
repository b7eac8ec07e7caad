import { countTies } from './ties';
import { useTies } from './useTies';

export const useIncomingCount = (): number => countTies(useTies(), 'incoming');
