import { useState, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { useOnReconnect, usePrivateImage } from '@/api';
import { Picture } from '@/components/atoms';

type Props = Pick<
  ComponentProps<typeof Picture>,
  'alt' | 'onLoad' | 'allowDownscaling' | 'contentFit'
> & {
  url: string;
  onFail?: () => void;
};

const AuthorizedPicture = ({ url, onFail, ...picture }: Props) => (
  <Picture
    {...usePrivateImage(url, onFail)}
    contentPosition={picture.contentFit === 'contain' ? 'center' : 'top'}
    style={StyleSheet.absoluteFill}
    {...picture}
  />
);

/** A stored screenshot, filling its parent. A failed load is retried on reconnection. */
export const PrivateShot = ({ onFail, ...picture }: Props) => {
  const [{ retryCount, hasFailed }, setLoadState] = useState({ retryCount: 0, hasFailed: false });
  useOnReconnect(() => {
    if (hasFailed) setLoadState({ retryCount: retryCount + 1, hasFailed: false });
  });
  const handleFailure = () => {
    setLoadState((state) => ({ ...state, hasFailed: true }));
    onFail?.();
  };
  return <AuthorizedPicture key={retryCount} {...picture} onFail={handleFailure} />;
};
