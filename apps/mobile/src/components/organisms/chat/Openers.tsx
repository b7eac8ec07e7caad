import type { Conversation } from '@turnabout/shared';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Chip, Row } from '../../atoms';

type Props = { apps: Pick<Conversation, 'myApp' | 'partnerApp'>; onChoose: (text: string) => void };

/** Ways to begin. Each fills the composer, to be changed or sent as it is. */
export const Openers = ({ apps: { myApp, partnerApp }, onChoose }: Props) => {
  const openers = {
    'Say hello': `Hello! Thanks for the swap. I’m looking forward to trying ${partnerApp.name}.`,
    'Ask what to test': `What would you most like me to try in ${partnerApp.name}?`,
    'Offer help': `Tell me if anything stops you installing ${myApp.name}.`,
  };
  return (
    <Row wrap style={styles.openers}>
      {Object.entries(openers).map(([label, text]) => (
        <Chip key={label} label={label} onPress={() => onChoose(text)} />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  openers: {
    justifyContent: 'center',
    rowGap: 0,
    paddingHorizontal: space.sm,
    paddingTop: space.md,
  },
});
