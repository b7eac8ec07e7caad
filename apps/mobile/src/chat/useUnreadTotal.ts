import { useInfiniteQuery } from '@tanstack/react-query';
import { inboxQuery } from './queries';

export const useUnreadTotal = (): number =>
  useInfiniteQuery({ ...inboxQuery, select: ({ pages }) => pages[0]?.totalUnread }).data ?? 0;
