import type { EvidencePicture } from '@turnabout/shared';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { onArrowKey } from '@/platform/arrowKeys';
import { makeStyles, space } from '@/theme';
import { GalleryPager } from './GalleryPager';
import { type GalleryPage, galleryPages } from './galleryPages';

const MAX_ZOOM = 3;

type Props = {
  pictures: readonly EvidencePicture[];
  startAt?: number;
  /** Draws one picture, filling its parent. */
  renderPicture: (picture: EvidencePicture, index: number) => ReactNode;
  /** Lies over the pictures, such as a spinner. */
  children?: ReactNode;
};

/** Swipe or arrow keys to turn; pinch or double-tap to zoom. */
export const ZoomGallery = ({ pictures, startAt = 0, renderPicture, children }: Props) => {
  const styles = useStyles();
  const gallery = useRef<GalleryRefType>(null);
  const pages = useMemo(() => galleryPages(pictures), [pictures]);
  const firstPage = Math.max(
    pages.findIndex((page) => page.pictureIndex === startAt),
    0,
  );
  const [index, setIndex] = useState(firstPage);
  const [stage, setStage] = useState<{ width: number; height: number }>();
  const window = useWindowDimensions();
  const { width, height } = stage ?? window;

  const step = useCallback((by: number) => gallery.current?.setIndex(index + by), [index]);
  useFocusEffect(useCallback(() => onArrowKey(step), [step]));

  const renderPage = (page: GalleryPage, position: number) => {
    const frame = fitContainer(1 / page.height, { width: width - space.xxl, height });
    const whole = (frame.width * page.picture.height) / page.picture.width;
    return (
      <View aria-hidden={position !== index} style={[styles.frame, frame]}>
        <View style={{ height: whole, top: -page.top * frame.width }}>
          {renderPicture(page.picture, page.pictureIndex)}
        </View>
      </View>
    );
  };

  return (
    <>
      <View
        testID="gallery"
        style={[styles.stage, !stage && styles.unmeasured]}
        onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
      >
        <Gallery
          ref={gallery}
          data={pages}
          renderItem={renderPage}
          initialIndex={firstPage}
          onIndexChange={setIndex}
          maxScale={MAX_ZOOM}
          windowSize={3}
        />
        {children ? <View style={styles.cover}>{children}</View> : null}
      </View>
      <GalleryPager pages={pages} index={index} pictureCount={pictures.length} onStep={step} />
    </>
  );
};

const useStyles = makeStyles(({ colors, radius }) => ({
  stage: { flex: 1 },
  unmeasured: { opacity: 0 },
  frame: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.muted },
  cover: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: space.xl,
    pointerEvents: 'box-none',
  },
}));
