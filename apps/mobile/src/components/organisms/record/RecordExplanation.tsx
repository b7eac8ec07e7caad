import { countOf, reliabilityOf, type Developer, type TrackRecord } from '@turnabout/shared';
import { icons } from '@/theme';
import { Column, ProgressBar, Row, Text } from '../../atoms';
import { FactRow, Note, RowGroup, Section } from '../../molecules';

/** A card knows only part of a record; whatever else is known is shown too. */
export type KnownRecord = Developer & Partial<TrackRecord>;

type Props = { record: KnownRecord };

export const RecordExplanation = ({ record }: Props) => {
  const { dueDays, approvedDays, completedCount, activeCount, leftEarlyCount } = record;
  const { reviewsGiven = 0, approvalsGiven = 0 } = record;
  const { percent } = reliabilityOf(record);
  const base = `${approvedDays} of ${countOf(dueDays, 'due day')} approved`;
  return (
    <>
      <Column gap="sm">
        <Row wrap spread align="baseline">
          <Text variant="display">{percent === null ? 'New' : `${percent}%`}</Text>
          <Text tone="secondary">{percent === null ? 'No day has counted yet' : base}</Text>
        </Row>
        {percent === null ? null : (
          <ProgressBar label="Reliability" value={approvedDays} max={dueDays} />
        )}
      </Column>
      <RowGroup>
        <FactRow label="Completed tests" value={String(completedCount)} />
        {activeCount === undefined ? null : (
          <FactRow label="Active now" value={String(activeCount)} />
        )}
        {leftEarlyCount === undefined ? null : (
          <FactRow label="Left early" value={String(leftEarlyCount)} />
        )}
        {reviewsGiven > 0 ? (
          <FactRow
            label="As a reviewer"
            value={`Approves ${approvalsGiven} of ${countOf(reviewsGiven, 'proof')}`}
          />
        ) : null}
      </RowGroup>
      <Section title="How reliability is counted">
        <Text variant="small" tone="secondary">
          It is the share of due days that were approved, across every partnership.
        </Text>
        <Column gap="sm">
          <Note icon={icons.check} tone="secondary">
            An approved day raises it. So does a proof that nobody reviews within 48 hours.
          </Note>
          <Note icon={icons.x} tone="secondary">
            A missed or rejected day lowers it. A rejected proof can be sent again that day.
          </Note>
          <Note icon={icons.clock} tone="secondary">
            A day that is still running, or awaits review, does not count yet.
          </Note>
        </Column>
      </Section>
    </>
  );
};
