import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { usePrivateImage } from '@/api';
import { Picture } from '@/components/atoms';

type Props = Pick<
  ComponentProps<typeof Picture>,
  'alt' | 'onLoad' | 'allowDownscaling' | 'contentFit'
> & {
  url: string;
  onFail?: () => void;
};

/** A stored screenshot, filling its parent. */
export const PrivateShot = ({ url, onFail, ...picture }: Props) => (
  <Picture
    {...usePrivateImage(url, onFail)}
    contentPosition={picture.contentFit === 'contain' ? 'center' : 'top'}
    style={StyleSheet.absoluteFill}
    {...picture}
  />
);
