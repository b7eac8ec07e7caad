import { use, useState, type ComponentProps } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from './Text';
import { SurroundingPress } from './Touchable';

type Props = Pick<ComponentProps<typeof Text>, 'variant' | 'tone' | 'weight' | 'role'> & {
  children: string;
};

/** A name cut to one line. A long-press unfolds it; a tap goes to whatever it sits in. */
export const Name = ({ variant = 'strong', children, ...text }: Props) => {
  // Remembering which name was unfolded keeps a recycled list row from inheriting the state.
  const [unfolded, setUnfolded] = useState<string>();
  const whole = unfolded === children;
  return (
    <Pressable
      accessible={false}
      focusable={false}
      tabIndex={-1}
      style={styles.name}
      onLongPress={() => setUnfolded(whole ? undefined : children)}
      {...use(SurroundingPress)}
    >
      <Text variant={variant} numberOfLines={whole ? undefined : 1} selectable={false} {...text}>
        {children}
      </Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  name: { flexShrink: 1, maxWidth: '100%' },
});
