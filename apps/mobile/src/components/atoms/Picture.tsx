import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

type Props = Pick<ImageProps, 'contentFit' | 'contentPosition' | 'onLoad' | 'onError' | 'style'> & {
  /** An absolute address, or a file on the device. */
  uri: string;
  /** Empty for a picture that only decorates. */
  alt: string;
  /** A small version, shown until the picture has loaded. */
  placeholderUri?: string;
  /** The `Authorization` header of a private picture. */
  authorization?: string;
  /** The stored picture's id, where its address can change. */
  cacheKey?: string;
};

// expo-image fetches again whenever a source is a new object.
const useSource = (uri: string | undefined, cacheKey: string, authorization?: string) =>
  useMemo(() => {
    const headers = authorization ? { Authorization: authorization } : undefined;
    return uri ? { uri, cacheKey, headers } : undefined;
  }, [uri, cacheKey, authorization]);

export const Picture = ({
  uri,
  alt,
  placeholderUri,
  authorization,
  cacheKey = uri,
  contentFit = 'cover',
  ...rest
}: Props) => (
  <Image
    source={useSource(uri, cacheKey, authorization)}
    placeholder={useSource(placeholderUri, `${cacheKey}:placeholder`, authorization)}
    recyclingKey={cacheKey}
    cachePolicy="memory-disk"
    contentFit={contentFit}
    placeholderContentFit={contentFit}
    accessible={alt !== ''}
    accessibilityLabel={alt}
    {...rest}
  />
);

/** Private pictures must not outlive the sign-in that fetched them. */
export const clearPictureCaches = () =>
  Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
