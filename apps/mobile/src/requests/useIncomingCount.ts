import { useTies } from './useTies';

export const useIncomingCount = (): number =>
  useTies().filter(({ standing }) => standing === 'incoming').length;
