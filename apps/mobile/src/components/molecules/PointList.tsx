import { StyleSheet, View } from 'react-native';
import { typography, type Glyph, type InkTone } from '@/theme';
import { Column, Icon, Row, Text } from '../atoms';

export type Point = { icon: Glyph; text: string };

type Props = { points: readonly Point[]; tone: InkTone };

/** Short statements, each behind its own icon. */
export const PointList = ({ points, tone }: Props) => (
  <Column gap="md" role="list">
    {points.map(({ icon, text }) => (
      <Row key={text} gap="md" align="flex-start" role="listitem">
        <View style={styles.firstLine}>
          <Icon icon={icon} tone={tone} />
        </View>
        <Text>{text}</Text>
      </Row>
    ))}
  </Column>
);

const styles = StyleSheet.create({
  firstLine: { height: typography.body.lineHeight, justifyContent: 'center' },
});
