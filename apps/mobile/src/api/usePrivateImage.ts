import { useState } from 'react';
import { bearer, session } from './client';
import { imageUrl } from '@/platform/serverAddress';

/**
 * Props for a `Picture` that needs a sign-in. Its request bypasses axios, so a failure gets one
 * more try with a new token before `onFail`. Otherwise the token is held still: a new one would
 * load it again.
 */
export const usePrivateImage = (address: string, onFail?: () => void) => {
  const uri = imageUrl(address);
  const start = () => ({ uri, token: session.signIn.getState()?.accessToken, isRetry: false });
  const [access, setAccess] = useState(start);
  // A list reuses its rows for other images.
  if (access.uri !== uri) setAccess(start());

  const { token, isRetry } = access;

  const onError = () => {
    if (isRetry || token === undefined) return onFail?.();
    session.replace(token).then(
      (renewed) => setAccess({ uri, token: renewed, isRetry: true }),
      () => onFail?.(),
    );
  };

  return { uri, authorization: token && bearer(token), onError };
};
