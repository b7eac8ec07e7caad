import { icons, makeStyles } from '@/theme';
import { Button, Icon, Row, Text } from '../../atoms';

type Props = { approved: boolean; title: string; onUndo: () => unknown };

/** Floats near the foot of its parent, so that no button moves when it comes or goes. */
export const UndoBar = ({ approved, title, onUndo }: Props) => {
  const styles = useStyles();
  return (
    <Row role="status" aria-live="polite" style={styles.bar}>
      <Icon
        icon={approved ? icons.circleCheck : icons.rotateCcw}
        tone={approved ? 'good' : 'warning'}
        size={18}
      />
      <Text variant="small" tone="secondary" numberOfLines={1} style={styles.words}>
        <Text weight="semibold" tone="primary">
          {approved ? 'Approved' : 'Rejected'}
        </Text>{' '}
        {title}
      </Text>
      <Button label="Undo" variant="text" size="pill" onPress={onUndo} />
    </Row>
  );
};

const useStyles = makeStyles(({ colors, radius, shadows, sizes, space }) => ({
  bar: {
    position: 'absolute',
    bottom: sizes.touch + space.sm,
    alignSelf: 'center',
    maxWidth: '92%',
    minHeight: sizes.touch,
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
    boxShadow: shadows.high,
  },
  words: { marginRight: space.xs },
}));
