import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { usePrivateImage } from '@/api';
import { Picture } from '@/components/atoms';

export type AuthorizedImageProps = Pick<
  ComponentProps<typeof Picture>,
  'alt' | 'onLoad' | 'allowDownscaling' | 'contentFit'
> & {
  url: string;
  onFail?: () => void;
};

/** Loads `url` with the access token, and fills its parent. */
export const AuthorizedImage = ({ url, onFail, ...pictureProps }: AuthorizedImageProps) => (
  <Picture
    {...usePrivateImage(url, onFail)}
    contentPosition={pictureProps.contentFit === 'contain' ? 'center' : 'top'}
    style={StyleSheet.absoluteFill}
    {...pictureProps}
  />
);
