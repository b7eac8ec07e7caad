import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fixedColors, identityColorOf } from '@/theme';
import { Text } from './Text';

type Props = { name: string; size: number; cornerRadius: number };

const WORD_START = /(?<=^|\s)[^\p{L}\p{N}\s]*([\p{L}\p{N}])/gu;

const lettersOf = (name: string) => {
  const [first, second = ''] = [...name.normalize().matchAll(WORD_START)].map((match) => match[1]);
  if (!first) return Array.from(name.trim())[0] ?? '';
  // Scripts without capitals have no custom of initials, and Arabic would join two into a word.
  const hasCapitals = first.toUpperCase() !== first.toLowerCase();
  return hasCapitals ? (first + second).toUpperCase() : first;
};

/** A name's first letters on its own colour. It is a picture, so it ignores the user's text size. */
export const Initials = ({ name, size, cornerRadius }: Props) => {
  const fontSize = (size * 0.37) / useWindowDimensions().fontScale;
  const shape = { width: size, height: size, borderRadius: cornerRadius };
  return (
    <View aria-hidden style={[styles.ground, shape, { backgroundColor: identityColorOf(name) }]}>
      <Text
        weight="bold"
        selectable={false}
        style={[styles.letters, { fontSize, lineHeight: fontSize * 1.4 }]}
      >
        {lettersOf(name)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  ground: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  letters: { color: fixedColors.white },
});
