import { MAX_SCREENSHOTS } from '@turnabout/shared';
import { StyleSheet, View } from 'react-native';
import { AlwaysDark, icons, makeStyles } from '@/theme';
import {
  Badge,
  Icon,
  IconButton,
  Picture,
  Spinner,
  Text,
  Touchable,
  useSinglePress,
} from '../../atoms';
import { Note, Section } from '../../molecules';
import { ShotSlots, useSlotStyles } from './ShotSlots';

type Props = {
  shots: readonly { uri: string; reuse?: string }[];
  problems: readonly string[];
  locked: boolean;
  onAdd: () => unknown;
  onRemove: (uri: string) => void;
  onUnreadable: (uri: string) => void;
};

export const ShotPicker = ({ shots, problems, locked, onAdd, onRemove, onUnreadable }: Props) => {
  const styles = useStyles();
  const slot = useSlotStyles();
  const adding = useSinglePress(onAdd);
  const tone = locked ? 'tertiary' : 'accent';

  const addTile = (
    <Touchable
      aria-label="Add screenshots"
      aria-busy={adding.running}
      disabled={locked}
      onPress={adding.press}
      style={[styles.add, locked && styles.locked]}
    >
      {adding.running ? <Spinner /> : <Icon icon={icons.imagePlus} size={26} tone={tone} />}
      <Text variant="label" tone={tone} align="center" selectable={false}>
        {shots.length > 0 ? 'Add' : 'Add screenshots'}
      </Text>
    </Touchable>
  );

  return (
    <Section
      title="Screenshots"
      aside={
        <Text variant="small" tone="tertiary">
          {shots.length} of {MAX_SCREENSHOTS}
        </Text>
      }
    >
      <ShotSlots whenEmpty={addTile}>
        {shots.map(({ uri, reuse }, index) => (
          <View key={uri} style={slot.picture}>
            <Picture
              uri={uri}
              alt={`Screenshot ${index + 1}`}
              contentPosition="top"
              onError={() => onUnreadable(uri)}
              style={StyleSheet.absoluteFill}
            />
            {reuse ? (
              <View style={styles.flag}>
                <Badge label="Sent before" tone="warning" />
              </View>
            ) : null}
            {locked ? null : (
              <AlwaysDark>
                <IconButton
                  icon={icons.x}
                  label={`Remove screenshot ${index + 1}`}
                  variant="floating"
                  onPress={() => onRemove(uri)}
                  style={styles.remove}
                />
              </AlwaysDark>
            )}
          </View>
        ))}
        {shots.length > 0 ? addTile : null}
      </ShotSlots>
      {[...new Set(problems)].map((problem) => (
        <Note key={problem} role="alert" icon={icons.circleAlert} tone="danger">
          {problem}
        </Note>
      ))}
    </Section>
  );
};

const useStyles = makeStyles(({ colors, space }) => ({
  remove: { position: 'absolute', top: 0, right: 0 },
  flag: { position: 'absolute', bottom: space.sm, left: 0, right: 0, alignItems: 'center' },
  add: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  locked: { borderColor: colors.line },
}));
