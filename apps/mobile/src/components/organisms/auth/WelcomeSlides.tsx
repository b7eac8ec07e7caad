import { TEST_DAYS, TESTERS_NEEDED } from '@turnabout/shared';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { sizes, space } from '@/theme';
import { PageDots, Touchable } from '../../atoms';
import { FeedbackArt } from './FeedbackArt';
import { ProofArt } from './ProofArt';
import { SwapArt } from './SwapArt';
import { WelcomeSlide } from './WelcomeSlide';

const SLIDES = [
  {
    art: <SwapArt />,
    title: 'You test mine.\nI test yours.',
    message: `Find your ${TESTERS_NEEDED} closed testers among developers who need them too. No coins, no queue.`,
  },
  {
    art: <ProofArt />,
    title: 'A screenshot a day\nkeeps it fair.',
    message: `For ${TEST_DAYS} days you review each other’s proof. Every approved day builds your record.`,
  },
  {
    art: <FeedbackArt />,
    title: 'Hear from people\nwho build apps.',
    message: 'Trade bugs and ideas with each partner in a private chat, and launch a better app.',
  },
];

export const WelcomeSlides = () => {
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(Math.min(windowWidth, sizes.column));
  const [index, setIndex] = useState(0);
  const pager = useRef<ScrollView>(null);
  const isStill = useReducedMotion();

  const showNext = () =>
    pager.current?.scrollTo({ x: ((index + 1) % SLIDES.length) * width, animated: !isStill });

  return (
    <View>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        // A browser reports no width while another screen covers this one.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {SLIDES.map((slide) => (
          <WelcomeSlide key={slide.title} width={width} {...slide} />
        ))}
      </ScrollView>
      <Touchable aria-label="Next slide" onPress={showNext} style={styles.dots}>
        <PageDots count={SLIDES.length} index={index} />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  dots: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginLeft: space.md,
    paddingHorizontal: space.md,
  },
});
