import type { Conversation } from '@turnabout/shared';
import { StyleSheet } from 'react-native';
import { icons, space } from '@/theme';
import { Avatar, Column, Text } from '../../atoms';
import { Note } from '../../molecules';

type Props = { partner: Conversation['partner']; isWritable: boolean };

/** The top of every conversation. */
export const ChatIntro = ({ partner, isWritable }: Props) => (
  <Column gap="sm" align="center" style={styles.intro}>
    <Avatar name={partner.displayName} size={64} />
    <Text variant="heading" align="center">
      {partner.displayName}
    </Text>
    {isWritable ? (
      <Text variant="small" tone="secondary" align="center">
        Help each other get in, and say what you find. Tag a message Bug, Idea or Praise to mark it
        as feedback.
      </Text>
    ) : null}
    <Note icon={icons.lock}>No other developer can read this chat.</Note>
  </Column>
);

const styles = StyleSheet.create({
  intro: { paddingHorizontal: space.xxl, paddingTop: space.xl, paddingBottom: space.md },
});
