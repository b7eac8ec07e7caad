import { AuthorizedImage, type AuthorizedImageProps } from './AuthorizedImage';
import { useImageRetry } from './useImageRetry';

/** A stored screenshot, filling its parent. A failed load is retried on reconnection. */
export const PrivateShot = (props: Omit<AuthorizedImageProps, 'onFail'>) => {
  const { retryCount, recordFailure } = useImageRetry();
  return <AuthorizedImage key={retryCount} {...props} onFail={recordFailure} />;
};
