import { bindEndpoints, MINUTE_MS, type Transport } from '@turnabout/shared';
import type { AxiosRequestConfig } from 'axios';
import type { LocalFile } from '@/platform/localFile';
import { secrets } from '@/platform/secrets';
import { serverNow } from '@/time/serverClock';
import { ApiError } from './ApiError';
import { watchForSlowness } from './connection';
import { exchange } from './http';
import { toMultipart } from './multipart';
import { Session } from './Session';

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

type CallOptions = {
  files: readonly LocalFile[];
  signal: AbortSignal;
  /** How much has been sent, from 0 to 1. */
  onUploadProgress: (fraction: number) => void;
};

const send: Transport<CallOptions> = async (endpoint, path, call) => {
  const { query, body, files = [], signal, onUploadProgress } = call;
  const request: AxiosRequestConfig = {
    method: endpoint.method,
    url: path,
    params: query,
    data: body,
    signal,
  };
  if (endpoint.files) {
    request.data = await toMultipart(body ?? {}, endpoint.files.field, files);
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.onUploadProgress = ({ progress = 0 }) => onUploadProgress?.(progress);
  }

  const reply =
    endpoint.access === 'public'
      ? exchange(request)
      : session.authorize((token) =>
          exchange({ ...request, headers: { Authorization: bearer(token) } }),
        );
  return endpoint.method === 'GET' ? watchForSlowness(reply) : reply;
};

export const bearer = (accessToken: string) => `Bearer ${accessToken}`;

export const api = bindEndpoints(send, () => ApiError.unexpected());

export const session: Session = new Session({
  secrets,
  now: serverNow,
  refresh: (refreshToken) => api.refresh({ body: { refreshToken } }),
});
