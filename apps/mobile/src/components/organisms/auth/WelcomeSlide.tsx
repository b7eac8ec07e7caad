import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, space, useLargeText } from '@/theme';
import { Column, Text } from '../../atoms';

/** The pictures are drawn at this size, and shrink as a whole on a small screen. */
const CANVAS = { width: 342, height: 284 };

/** The height that the wordmark, the words and the sign-in buttons need. */
const REST_OF_PAGE = 444;
const SMALLEST_SCALE = 0.44;

type Props = { width: number; art: ReactNode; title: string; message: string };

export const WelcomeSlide = ({ width, art, title, message }: Props) => {
  const styles = useStyles();
  const largeText = useLargeText();
  const { height } = useWindowDimensions();
  const fitsWidth = (width - 2 * space.xl) / CANVAS.width;
  const fitsHeight = Math.max((height - REST_OF_PAGE) / CANVAS.height, SMALLEST_SCALE);
  const scale = Math.min(1, fitsWidth, fitsHeight);
  return (
    <Column gap="md" style={[styles.slide, { width }]}>
      <View aria-hidden style={[styles.frame, { height: CANVAS.height * scale }]}>
        <View style={[styles.canvas, { transform: [{ scale }] }]}>{art}</View>
      </View>
      <Text role="heading" variant={largeText ? 'title' : 'display'}>
        {title}
      </Text>
      <Text variant={scale < 0.8 ? 'body' : 'lead'} tone="secondary">
        {message}
      </Text>
    </Column>
  );
};

const useStyles = makeStyles(({ colors, radius }) => ({
  slide: { paddingHorizontal: space.xl },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.accentTint,
  },
  canvas: { ...CANVAS, justifyContent: 'center', paddingHorizontal: space.xl },
}));
