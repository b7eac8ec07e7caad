import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { isRefusal } from '@/api/ApiError';

/**
 * Returns `query.error`, and keeps a refusal until the next response. TanStack Query clears `error`
 * while a query without data refetches, which would replace a not-found page with its skeleton.
 */
export const useQueryError = ({ error, isPending, isFetched }: UseQueryResult): Error | null => {
  const [lastError, setLastError] = useState(error);
  if (error && error !== lastError) setLastError(error);

  const isRefetchingAfterError = isPending && isFetched;
  return isRefetchingAfterError && isRefusal(lastError) ? lastError : error;
};
