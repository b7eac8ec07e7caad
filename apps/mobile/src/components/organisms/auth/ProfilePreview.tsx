import { cleanText } from '@turnabout/shared';
import { Avatar, Card, Text } from '../../atoms';
import { NameRow, ReliabilityBadge } from '../../molecules';

type Props = { displayName: string; bio: string };

export const ProfilePreview = ({ displayName, bio }: Props) => {
  const name = cleanText(displayName) || 'Your name';
  return (
    <Card tone="accent">
      <Text variant="caption" tone="secondary">
        How partners will see you
      </Text>
      <Card>
        <NameRow
          leading={<Avatar name={name} size={44} />}
          name={name}
          detail={cleanText(bio)}
          trailing={<ReliabilityBadge record={{ dueDays: 0, approvedDays: 0 }} />}
        />
      </Card>
    </Card>
  );
};
