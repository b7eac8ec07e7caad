import { StyleSheet } from 'react-native';
import { icons, space } from '@/theme';
import { clockTime } from '@/time';
import { Icon, Row, Text } from '../../atoms';

export type Delivery = 'Sending' | 'Sent' | 'Seen';

type Props = {
  at: number;
  /** Only my own messages have one. */
  delivery?: Delivery;
};

/** Closes a group of bubbles. */
export const StampLine = ({ at, delivery }: Props) => {
  const isSeen = delivery === 'Seen';
  const time = delivery === 'Sending' ? undefined : clockTime(at);
  return (
    <Row gap="xs" style={[styles.line, delivery && styles.mine]}>
      <Text variant="caption" tone="tertiary">
        {[time, delivery].filter(Boolean).join(' · ')}
      </Text>
      {delivery && time ? (
        <Icon
          icon={isSeen ? icons.checkCheck : icons.check}
          size={14}
          tone={isSeen ? 'accent' : 'tertiary'}
        />
      ) : null}
    </Row>
  );
};

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingTop: space.xxs, paddingBottom: space.sm },
  mine: { justifyContent: 'flex-end' },
});
