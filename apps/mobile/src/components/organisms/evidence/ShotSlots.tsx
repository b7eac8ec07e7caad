import { MAX_SCREENSHOTS } from '@turnabout/shared';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '@/theme';
import { Row } from '../../atoms';

type Props = {
  /** Takes the whole row while no place is filled. */
  whenEmpty?: ReactNode;
  children: ReactNode;
};

/** Phone-shaped places side by side. They keep their size however many are filled. */
export const ShotSlots = ({ whenEmpty, children }: Props) => {
  const styles = useSlotStyles();
  const filled = Children.toArray(children);
  return (
    <Row gap="md">
      {Array.from({ length: MAX_SCREENSHOTS }, (_, place) => (
        <View key={place} style={styles.slot}>
          {filled[place]}
        </View>
      ))}
      {filled.length === 0 ? <View style={StyleSheet.absoluteFill}>{whenEmpty}</View> : null}
    </Row>
  );
};

export const useSlotStyles = makeStyles(({ colors, radius }) => ({
  slot: { flex: 1, aspectRatio: 0.54 },
  picture: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.md,
    backgroundColor: colors.muted,
  },
}));
