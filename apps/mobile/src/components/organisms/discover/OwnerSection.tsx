import { countOf, type Developer, type ListingDetail, type TrackRecord } from '@turnabout/shared';
import { Avatar, Badge, Text } from '../../atoms';
import { NameRow, Section } from '../../molecules';
import { OwnerRecord } from '../requests';
import { MyRecord } from '../settings/MyRecord';
import { LAST_ACTIVE_LABELS } from './lastActive';

type Props = {
  /** Only what a card knows, until the rest has loaded. */
  owner: Developer | ListingDetail['owner'];
  onExplainRecord: () => void;
};

const daysBehind = ({ dueDays, approvedDays, reviewsGiven, approvalsGiven }: TrackRecord) => {
  const days =
    dueDays === 0
      ? 'No testing day has counted yet.'
      : `${approvedDays} of ${countOf(dueDays, 'due day')} approved.`;
  if (reviewsGiven === 0) return days;
  return `${days} Approves ${approvalsGiven} of ${countOf(reviewsGiven, 'proof')}.`;
};

export const OwnerSection = ({ owner, onExplainRecord }: Props) => {
  const name = { name: owner.displayName, leading: <Avatar name={owner.displayName} size={44} /> };
  if (!('bio' in owner)) {
    return (
      <Section title="Developer">
        <NameRow {...name}>
          <OwnerRecord owner={owner} onExplain={onExplainRecord} />
        </NameRow>
      </Section>
    );
  }
  const tone = owner.lastActive === 'today' ? 'good' : 'neutral';
  return (
    <Section title="Developer">
      <NameRow
        {...name}
        trailing={<Badge label={LAST_ACTIVE_LABELS[owner.lastActive]} tone={tone} />}
      />
      {owner.bio ? (
        <Text selectable variant="small" tone="secondary" align="auto">
          {owner.bio}
        </Text>
      ) : null}
      <MyRecord record={owner} onExplain={onExplainRecord} />
      <Text variant="caption" tone="tertiary">
        {daysBehind(owner)}
      </Text>
    </Section>
  );
};
