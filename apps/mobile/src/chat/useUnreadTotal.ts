import { useInfiniteQuery } from '@tanstack/react-query';
import { chat } from './deviceChat';

export const useUnreadTotal = (): number =>
  useInfiniteQuery({ ...chat.queries.inbox, select: ({ pages }) => pages[0]?.totalUnread }).data ??
  0;
