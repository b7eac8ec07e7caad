import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

type Passed =
  'allowDownscaling' | 'contentFit' | 'contentPosition' | 'onLoad' | 'onError' | 'style';

type Props = Pick<ImageProps, Passed> & {
  /** An absolute address, or a file on the device. A stored picture's address never changes. */
  uri: string;
  /** Empty for a picture that only decorates. */
  alt: string;
  /** The `Authorization` header of a private picture. */
  authorization?: string;
};

export const Picture = ({ uri, alt, authorization, contentFit = 'cover', ...rest }: Props) => {
  // expo-image fetches again whenever a source is a new object.
  const source = useMemo(() => {
    const headers = authorization ? { Authorization: authorization } : undefined;
    return { uri, cacheKey: uri, headers };
  }, [uri, authorization]);
  return (
    <Image
      // On the web, expo-image ignores new headers for an address that it has already tried.
      key={authorization}
      source={source}
      recyclingKey={uri}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      accessible={alt !== ''}
      accessibilityLabel={alt}
      {...rest}
    />
  );
};

/** Private pictures must not outlive the sign-in that fetched them. */
export const clearPictureCaches = () =>
  Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
