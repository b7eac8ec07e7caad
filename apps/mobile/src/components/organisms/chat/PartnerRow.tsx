import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, useLargeText, type InkTone } from '@/theme';
import { Avatar, Column, Name, Row, Text, Touchable } from '../../atoms';

type Props = {
  name: string;
  /** The time, or what stands in its place. */
  corner: string;
  cornerTone?: InkTone;
  onPress: () => void;
  children: ReactNode;
};

/** The frame of a row in the inbox. */
export const PartnerRow = ({ name, corner, cornerTone = 'tertiary', onPress, children }: Props) => {
  const largeText = useLargeText();
  const Top = largeText ? Column : Row;
  return (
    <Touchable role="link" onPress={onPress} style={styles.row}>
      <Avatar name={name} size={largeText ? 40 : 48} />
      <Column fill gap="xxs">
        <Top style={styles.top}>
          <Name>{name}</Name>
          <Text variant="caption" tone={cornerTone} style={styles.corner}>
            {corner}
          </Text>
        </Top>
        {children}
      </Column>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md - 1 },
  top: { justifyContent: 'space-between' },
  corner: { flexShrink: 0 },
});
