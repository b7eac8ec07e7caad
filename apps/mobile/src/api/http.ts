import { errorReplySchema, SERVER_TIME_HEADER } from '@turnabout/shared';
import {
  AxiosError,
  create,
  isAxiosError,
  isCancel,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { noteServerTime } from '@/time/serverClock';
import { ApiError } from './ApiError';
import { noteReachable, useConnectionFacts } from './connection';
import { serverUrl } from '@/platform/serverAddress';

const TOO_LARGE = { code: 'too_large', message: 'This is too large to send.' };

const client = create({
  baseURL: serverUrl,
  // Expo's fetch cannot send a file by its uri, and reports no progress.
  adapter: 'xhr',
  timeout: 15_000,
  validateStatus: null,
});

const failureOf = ({ status, data }: AxiosResponse<unknown>): ApiError => {
  const reply = errorReplySchema.safeParse(data).data;
  if (!reply) return ApiError.unexpected();
  const passes = [401, 408, 429].includes(status) || status >= 500;
  return new ApiError(passes ? 'retryable' : 'refused', reply, status);
};

/** Retries a GET once after a network error, so that one dropped request does not mean offline. */
const sendWithRetry = (request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> =>
  client.request<unknown>(request).catch((error: unknown) => {
    const isNetworkError = isAxiosError(error) && error.code === AxiosError.ERR_NETWORK;
    const { isReachable } = useConnectionFacts.getState();
    if (request.method === 'GET' && isNetworkError && isReachable) {
      return client.request<unknown>(request);
    }
    throw error;
  });

/** Sends one request. On the way it learns the server's time, and whether it can be reached. */
export const exchange = async (request: AxiosRequestConfig): Promise<unknown> => {
  const askedAt = Date.now();
  const response = await sendWithRetry(request).catch((error: unknown) => {
    if (isCancel(error))
      throw new ApiError('retryable', { code: 'cancelled', message: 'Cancelled.' });
    return undefined;
  });
  const serverTime = Date.parse(String(response?.headers[SERVER_TIME_HEADER]));
  const hasServerTime = !Number.isNaN(serverTime);
  if (hasServerTime) noteServerTime(serverTime, askedAt);

  // Any other answer is from something in between, such as a proxy or a Wi-Fi sign-in page.
  const isFromServer = hasServerTime || errorReplySchema.safeParse(response?.data).success;
  if (response?.status === 413 && !isFromServer) throw new ApiError('refused', TOO_LARGE, 413);
  noteReachable(isFromServer);
  if (!response || !isFromServer) throw ApiError.offline();

  if (response.status >= 300) throw failureOf(response);
  return response.data;
};
