import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../atoms';

type Props = {
  /** Gives most spare room to the last button, instead of sharing it. */
  favourLast?: boolean;
  children: ReactNode;
};

/** Buttons side by side. They stack when their labels would not fit. */
export const ButtonRow = ({ favourLast = false, children }: Props) => {
  const last = Children.count(children) - 1;
  return (
    <Row wrap align="stretch">
      {Children.map(children, (button, index) =>
        button ? (
          <View style={[styles.slot, favourLast ? index === last && styles.favoured : styles.even]}>
            {button}
          </View>
        ) : null,
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  slot: { flexGrow: 1, minWidth: 96, maxWidth: '100%' },
  even: { minWidth: '44%' },
  favoured: { flexGrow: 5 },
});
