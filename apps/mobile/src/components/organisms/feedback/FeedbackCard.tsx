import type { Feedback } from '@turnabout/shared';
import { memo } from 'react';
import { icons } from '@/theme';
import { clockTime } from '@/time';
import { Avatar, Badge, Button, Card, Column, Row, Text } from '../../atoms';
import { NameRow, Note } from '../../molecules';
import { TAG_LOOKS } from '../chat/tagLooks';

export const FEEDBACK_LOOKS = {
  ...TAG_LOOKS,
  note: { label: 'Note', tone: 'neutral', icon: icons.camera },
} as const;

type Props = {
  feedback: Feedback;
  /** The day, above its first entry. */
  heading?: string;
  onOpen: (feedback: Feedback) => void;
  onFix: (feedback: Feedback) => void;
};

export const FeedbackCard = memo(function FeedbackCard({
  feedback,
  heading,
  onOpen,
  onFix,
}: Props) {
  const { kind, text, author, dayNumber, givenAt, fixedIn } = feedback;
  return (
    <Column gap="sm">
      {heading ? (
        <Text role="heading" aria-level={2} variant="label" tone="secondary">
          {heading}
        </Text>
      ) : null}
      <Card testID="feedback">
        <NameRow
          leading={<Avatar name={author.displayName} size={32} />}
          name={author.displayName}
          detail={clockTime(givenAt)}
          trailing={<Badge {...FEEDBACK_LOOKS[kind]} />}
        />
        <Text align="auto" numberOfLines={12}>
          {text}
        </Text>
        {fixedIn ? <Note icon={icons.circleCheck} tone="good">{`Fixed in ${fixedIn}`}</Note> : null}
        <Row spread wrap gap="xl">
          <Button
            label={dayNumber === null ? 'Open in chat' : `Open day ${dayNumber}`}
            variant="text"
            size="pill"
            onPress={() => onOpen(feedback)}
          />
          {kind === 'praise' && !fixedIn ? null : (
            <Button
              label={fixedIn ? 'Change' : 'Mark fixed'}
              icon={fixedIn ? undefined : icons.check}
              variant="text"
              size="pill"
              onPress={() => onFix(feedback)}
            />
          )}
        </Row>
      </Card>
    </Column>
  );
});
