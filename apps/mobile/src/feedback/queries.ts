import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { FeedbackFilter } from '@turnabout/shared';
import { api } from '@/api';
import { byCursor } from '@/offline';

// These follow the chat as well as the evidence, so each is fetched again whenever it is opened.

export const feedbackQuery = (id: string, only?: FeedbackFilter) =>
  infiniteQueryOptions({
    queryKey: ['evidence', 'feedback', id, only ?? 'all'],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listFeedback({ params: { id }, query: { only, cursor }, signal }),
    staleTime: 0,
    ...byCursor,
  });

export const testRecordQuery = (id: string) =>
  queryOptions({
    queryKey: ['evidence', 'record', id],
    queryFn: ({ signal }) => api.getTestRecord({ params: { id }, signal }),
    staleTime: 0,
    // It names nobody, so a saved copy could not be found again when a tester deletes their account.
    meta: { persist: false },
    gcTime: 0,
  });
