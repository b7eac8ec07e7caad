import { MAX_LENGTH } from '@turnabout/shared';
import { useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { icons, space } from '@/theme';
import { Icon, IconButton, Input } from '../atoms';

type Props = { placeholder: string; value: string; onChangeText: (text: string) => void };

export const SearchBar = ({ placeholder, value, onChangeText }: Props) => {
  const input = useRef<TextInput>(null);
  const clear = () => {
    onChangeText('');
    input.current?.focus();
  };
  return (
    <Input
      ref={input}
      role="searchbox"
      aria-label={placeholder}
      variant="filled"
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_LENGTH.search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={icons.search} size={18} tone="secondary" />}
      trailing={
        value ? (
          <IconButton
            icon={icons.x}
            label="Clear search"
            tone="secondary"
            onPress={clear}
            style={styles.clear}
          />
        ) : null
      }
    />
  );
};

const styles = StyleSheet.create({
  clear: { marginRight: -space.md },
});
