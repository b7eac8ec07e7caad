import { View } from 'react-native';
import { icons, makeStyles } from '@/theme';
import { Badge, Column, Row, Text } from '../../atoms';
import { ArtTile } from './ArtTile';
import { drawnApps } from './drawnApps';

export const FeedbackArt = () => {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Row align="flex-end" style={styles.theirs}>
        <ArtTile {...drawnApps.yours} size={32} />
        <View style={styles.bubble}>
          <Badge label="Bug" tone="danger" icon={icons.bug} />
          <Text capped>It closes when I rotate the phone.</Text>
        </View>
      </Row>
      <Row align="flex-end" style={styles.mine}>
        <View style={[styles.bubble, styles.myBubble]}>
          <Text tone="onAccent" capped>
            Fixed in build 14!
          </Text>
        </View>
        <ArtTile {...drawnApps.mine} size={32} />
      </Row>
      <Row align="flex-end" style={styles.theirs}>
        <ArtTile {...drawnApps.yours} size={32} />
        <View style={styles.bubble}>
          <Badge label="Praise" tone="good" icon={icons.heart} />
          <Text capped>Works nicely now.</Text>
        </View>
      </Row>
    </Column>
  );
};

const useStyles = makeStyles(({ colors, radius, space }) => ({
  theirs: { paddingRight: space.xxl },
  mine: { justifyContent: 'flex-end' },
  bubble: {
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xxs,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  myBubble: { backgroundColor: colors.accent },
}));
