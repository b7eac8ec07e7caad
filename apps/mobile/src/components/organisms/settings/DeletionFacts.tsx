import { StyleSheet } from 'react-native';
import { icons, space } from '@/theme';
import { Card } from '../../atoms';
import { PointList, Section } from '../../molecules';

const GOES = [
  { icon: icons.user, text: 'Your name, bio, sign-in address, Play email and notifications' },
  { icon: icons.layoutGrid, text: 'Your apps, and any Boost that is still running' },
  { icon: icons.arrowLeftRight, text: 'Your requests and active swaps' },
  { icon: icons.images, text: 'Your screenshots, notes and review reasons' },
  { icon: icons.messageCircle, text: 'Your messages: each will read “deleted user”' },
];

const STAYS = [
  { icon: icons.users, text: 'Your partners’ own messages, evidence and day results' },
  { icon: icons.banknote, text: 'Records of Boost purchases' },
  { icon: icons.flag, text: 'Reports by or about you, with their reason and package name' },
];

export const DeletionFacts = () => (
  <>
    <Section title="What goes">
      <Card style={styles.card}>
        <PointList points={GOES} tone="danger" />
      </Card>
    </Section>
    <Section title="What stays">
      <Card style={styles.card}>
        <PointList points={STAYS} tone="secondary" />
      </Card>
    </Section>
  </>
);

const styles = StyleSheet.create({
  card: { padding: space.lg },
});
