import { View } from 'react-native';
import { makeStyles, useLargeText } from '@/theme';
import { Card, Text, Touchable } from '../atoms';

type Props = {
  figures: readonly { label: string; value: string | number; onPress?: () => void }[];
};

/** A strip of headline numbers. With large text they become a list. */
export const Figures = ({ figures }: Props) => {
  const styles = useStyles();
  const listed = useLargeText();
  return (
    <Card style={[styles.card, !listed && styles.strip]}>
      {figures.map(({ label, value, onPress }, index) => {
        const Frame = onPress ? Touchable : View;
        return (
          <Frame
            key={label}
            accessible
            {...(onPress && { onPress })}
            style={listed ? styles.line : [styles.figure, index > 0 && styles.divided]}
          >
            <Text variant="heading" style={styles.value}>
              {value}
            </Text>
            <Text variant="caption" tone={onPress ? 'accent' : 'tertiary'}>
              {label}
            </Text>
          </Frame>
        );
      })}
    </Card>
  );
};

const useStyles = makeStyles(({ colors, sizes, space }) => ({
  card: { gap: 0, paddingVertical: space.sm },
  strip: { flexDirection: 'row', paddingHorizontal: 0 },
  figure: {
    flexGrow: 1,
    minWidth: '22%',
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    borderRadius: 0,
  },
  divided: { borderLeftWidth: 1, borderColor: colors.line },
  line: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  value: { flexShrink: 0 },
}));
