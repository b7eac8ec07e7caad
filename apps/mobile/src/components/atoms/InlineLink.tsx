import { StyleSheet } from 'react-native';
import { pressKeys } from './pressKeys';
import { Text } from './Text';

type Props = {
  onPress: () => void;
  /** Keeps the colour of the text around it, as on an accent ground. */
  inheritTone?: boolean;
  children: string;
};

/** A link inside a sentence. */
export const InlineLink = ({ onPress, inheritTone = false, children }: Props) => (
  <Text
    role="link"
    tone={inheritTone ? undefined : 'accent'}
    onPress={onPress}
    style={styles.link}
    {...pressKeys('link', onPress)}
  >
    {children}
  </Text>
);

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
