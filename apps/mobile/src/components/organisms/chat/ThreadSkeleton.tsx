import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Column, Skeleton, SkeletonGroup } from '../../atoms';

const BUBBLES = [
  { align: 'flex-start', width: '62%', height: 60 },
  { align: 'flex-end', width: '48%', height: 40 },
  { align: 'flex-start', width: '40%', height: 40 },
  { align: 'flex-end', width: '70%', height: 60 },
] as const;

export const ThreadSkeleton = () => (
  <Column fill style={styles.thread}>
    <SkeletonGroup>
      <Column gap="lg">
        {BUBBLES.map(({ align, ...size }) => (
          <Column key={size.width} align={align}>
            <Skeleton corner="lg" {...size} />
          </Column>
        ))}
      </Column>
    </SkeletonGroup>
  </Column>
);

const styles = StyleSheet.create({
  thread: { justifyContent: 'flex-end', padding: space.lg, overflow: 'hidden' },
});
