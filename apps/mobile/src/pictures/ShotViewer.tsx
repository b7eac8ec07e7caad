import type { EvidencePicture } from '@turnabout/shared';
import { Fragment, useState } from 'react';
import { AuthorizedImage } from './AuthorizedImage';
import { PrivateShot } from './PrivateShot';
import { useImageRetry } from './useImageRetry';
import { Spinner } from '@/components/atoms';
import { Callout } from '@/components/molecules';
import { ZoomGallery } from '@/components/organisms/evidence';
import { icons } from '@/theme';

type Props = {
  pictures: readonly EvidencePicture[];
  startAt?: number;
  /** The picture that it opens on is there to be seen. */
  onShown?: () => void;
};

export const ShotViewer = ({ pictures, startAt = 0, onShown }: Props) => {
  const [isShown, setShown] = useState(false);
  const { hasFailed, retryCount, retryLoad, recordFailure } = useImageRetry();

  const show = () => {
    setShown(true);
    onShown?.();
  };

  const renderPicture = ({ url, thumbnailUrl }: EvidencePicture, index: number) => {
    const onLoad = index === startAt ? show : undefined;
    return (
      <Fragment key={retryCount}>
        <PrivateShot url={thumbnailUrl} alt="" onLoad={onLoad} />
        <AuthorizedImage
          url={url}
          alt={`Screenshot ${index + 1} of ${pictures.length}`}
          // Android would keep only as many pixels as fit the screen, and zooming would blur.
          allowDownscaling={false}
          onLoad={onLoad}
          onFail={recordFailure}
        />
      </Fragment>
    );
  };

  return (
    <ZoomGallery pictures={pictures} startAt={startAt} renderPicture={renderPicture}>
      {hasFailed ? (
        <Callout
          icon={icons.imageOff}
          title="A screenshot didn’t load"
          action={{ label: 'Retry', onPress: retryLoad }}
        >
          Check your connection.
        </Callout>
      ) : null}
      {hasFailed || isShown ? null : <Spinner label="Loading the screenshot" />}
    </ZoomGallery>
  );
};
