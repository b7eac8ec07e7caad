import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useWindowDimensions } from 'react-native';
import { fontStack, textScale } from './platformText';

export const fontFiles = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

const face = (family: keyof typeof fontFiles) => ({ fontFamily: fontStack(family) });

/** One family per weight: Android knows a loaded file only as its family's regular style. */
export const weights = {
  regular: face('Inter_400Regular'),
  medium: face('Inter_500Medium'),
  semibold: face('Inter_600SemiBold'),
  bold: face('Inter_700Bold'),
};

export type Weight = keyof typeof weights;

const typeAt = (scale: number) => {
  const style = (size: number, line: number, weight: Weight, letterSpacing = 0) => ({
    ...weights[weight],
    fontSize: size * scale,
    lineHeight: line * scale,
    letterSpacing,
  });
  return {
    display: style(28, 34, 'bold', -0.5),
    title: style(20, 26, 'bold', -0.3),
    heading: style(17, 22, 'semibold', -0.1),
    lead: style(17, 24, 'regular'),
    body: style(15, 21, 'regular'),
    strong: style(15, 21, 'semibold'),
    small: style(13, 18, 'regular'),
    label: style(13, 18, 'semibold'),
    caption: style(12, 16, 'regular'),
  };
};

/** How far text grows in places that cannot: day cells, badges and tab labels. */
export const TEXT_SCALE_CAP = 1.2;

const LARGE_TEXT_ABOVE = 1.3;

export const typography = typeAt(textScale);
export const cappedTypography = typeAt(Math.min(textScale, TEXT_SCALE_CAP));

export type TextVariant = keyof typeof typography;

/** True when the user's text is so large that side-by-side parts should stack. */
export const useLargeText = () => useWindowDimensions().fontScale * textScale > LARGE_TEXT_ABOVE;
