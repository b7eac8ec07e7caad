import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import {
  cappedTypography,
  TEXT_SCALE_CAP,
  typography,
  useTheme,
  weights,
  type InkTone,
  type TextVariant,
  type Weight,
} from '@/theme';

type Props = TextProps & {
  variant?: TextVariant;
  tone?: InkTone;
  weight?: Weight;
  /** `auto` follows the text's own direction, for a paragraph that a user wrote. */
  align?: 'auto' | 'center' | 'right';
  /** Limits how far the user's text size enlarges it. For day cells, badges and tab labels. */
  capped?: boolean;
};

const InsideText = createContext(false);

/** The app's only text. One inside another inherits whatever it does not set. */
export const Text = ({ variant, tone, weight, align, capped, style, children, ...rest }: Props) => {
  const { inks } = useTheme();
  const type = capped ? cappedTypography : typography;
  const outermost = !use(InsideText);
  return (
    <InsideText value>
      <NativeText
        maxFontSizeMultiplier={capped ? TEXT_SCALE_CAP : undefined}
        style={[
          outermost && [styles.block, type.body, { color: inks.primary }],
          variant && type[variant],
          weight && weights[weight],
          tone && { color: inks[tone] },
          align && { textAlign: align },
          style,
        ]}
        {...rest}
      >
        {children}
      </NativeText>
    </InsideText>
  );
};

const styles = StyleSheet.create({
  // Right-to-left text stays beside its icon, and a long word breaks instead of widening its row.
  block: { textAlign: 'left', flexShrink: 1, minWidth: 0, maxWidth: '100%' },
});
