import { StyleSheet } from 'react-native';
import { icons, space, type Glyph, type Tone } from '@/theme';
import { Badge, Touchable } from '../../atoms';

const LOOKS = {
  started: { tone: 'accent', icon: icons.handshake },
  submitted: { tone: 'neutral', icon: icons.camera },
  approved: { tone: 'good', icon: icons.check },
  rejected: { tone: 'warning', icon: icons.rotateCcw },
  obstacle: { tone: 'warning', icon: icons.triangleAlert },
  left: { tone: 'neutral', icon: icons.doorOpen },
  completed: { tone: 'good', icon: icons.partyPopper },
} satisfies Record<string, { tone: Tone; icon: Glyph }>;

export type SwapEventKind = keyof typeof LOOKS;

type Props = { kind: SwapEventKind; label: string; onPress: () => void };

export const SwapEventLine = ({ kind, label, onPress }: Props) => (
  <Touchable role="link" onPress={onPress} style={styles.line}>
    <Badge label={label} {...LOOKS[kind]} />
  </Touchable>
);

const styles = StyleSheet.create({
  line: {
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: '90%',
    // The touch area reaches into the rows on either side, so that a run of these stays compact.
    marginVertical: -space.sm,
    outlineOffset: -space.sm,
  },
});
