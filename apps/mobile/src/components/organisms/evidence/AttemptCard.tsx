import { type Evidence, evidenceStateAt, reviewClosesAt } from '@turnabout/shared';
import type { ReactNode } from 'react';
import { icons } from '@/theme';
import { timeLeft, whenItWas } from '@/time';
import { Badge, Button, Card, Column, Row, Text } from '../../atoms';
import { Callout, Note } from '../../molecules';
import { DAY_LOOKS } from '../../molecules/dayLooks';
import { EvidenceFlags } from './EvidenceFlags';

type Props = {
  evidence: Evidence;
  title: string;
  now: Date;
  onReply?: () => void;
  /** The screenshots. */
  children: ReactNode;
};

const verdictOf = (evidence: Evidence, now: Date) => {
  const { state, reviewedAt, autoApproved, submittedAt } = evidence;
  if (evidenceStateAt(evidence, now) === 'submitted') {
    return `Waiting for review. It approves itself in ${timeLeft(reviewClosesAt(submittedAt), now)}.`;
  }
  return reviewedAt && !autoApproved
    ? `${DAY_LOOKS[state].label} ${whenItWas(reviewedAt, now)}.`
    : 'It approved itself after 48 hours without a review.';
};

export const AttemptCard = ({ evidence, title, now, onReply, children }: Props) => {
  const look = DAY_LOOKS[evidenceStateAt(evidence, now)];
  return (
    <Card testID={`attempt-${evidence.attempt}`}>
      <Column>
        <Row spread wrap>
          <Text role="heading" aria-level={2} variant="strong">
            {title}
          </Text>
          <Badge {...look} />
        </Row>
        <Text variant="small" tone="secondary">
          Sent {whenItWas(evidence.submittedAt, now)}
        </Text>
      </Column>
      {children}
      <EvidenceFlags evidence={evidence} />
      {evidence.note ? (
        <Text align="auto" selectable>
          {evidence.note}
        </Text>
      ) : null}
      {evidence.rejectReason ? (
        <Callout tone="warning" title="Why it was rejected">
          {evidence.rejectReason}
        </Callout>
      ) : null}
      <Row spread>
        <Column fill>
          <Note icon={look.icon}>{verdictOf(evidence, now)}</Note>
        </Column>
        {onReply && evidence.note ? (
          <Button label="Reply" variant="text" size="pill" onPress={onReply} />
        ) : null}
      </Row>
      {evidence.secondLookAskedAt ? (
        <Note icon={icons.eye}>
          Another look was asked for {whenItWas(evidence.secondLookAskedAt, now)}.
        </Note>
      ) : null}
    </Card>
  );
};
