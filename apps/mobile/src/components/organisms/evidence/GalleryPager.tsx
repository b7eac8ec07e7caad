import { StyleSheet } from 'react-native';
import { icons, sizes, space } from '@/theme';
import { Column, IconButton, PageDots, Row, Text } from '../../atoms';
import type { GalleryPage } from './galleryPages';

type Props = {
  pages: readonly GalleryPage[];
  index: number;
  pictureCount: number;
  onStep: (step: 1 | -1) => void;
};

/** Says where a swipe has led, and turns the pages for anyone who cannot swipe. */
export const GalleryPager = ({ pages, index, pictureCount, onStep }: Props) => {
  const page = pages[index];
  if (!page || pages.length === 1) return <Column style={styles.gap} />;
  return (
    <Row style={styles.pager}>
      <IconButton
        icon={icons.chevronLeft}
        label="Previous image"
        tone="secondary"
        disabled={index === 0}
        onPress={() => onStep(-1)}
      />
      <Row aria-live="polite" style={styles.place}>
        {pictureCount > 1 ? <PageDots count={pictureCount} index={page.pictureIndex} /> : null}
        {page.partCount > 1 ? (
          <Text variant="caption" tone="secondary" capped>
            Long image, part {page.part + 1} of {page.partCount}
          </Text>
        ) : null}
      </Row>
      <IconButton
        icon={icons.chevronRight}
        label="Next image"
        tone="secondary"
        disabled={index === pages.length - 1}
        onPress={() => onStep(1)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  gap: { height: space.md },
  pager: { justifyContent: 'center' },
  place: { flexShrink: 1, justifyContent: 'center', minWidth: sizes.touch },
});
