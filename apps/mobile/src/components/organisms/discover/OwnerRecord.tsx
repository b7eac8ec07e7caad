import type { Developer } from '@turnabout/shared';
import { Text } from '../../atoms';
import { ReliabilityBadge } from '../../molecules';

type Props = { owner: Omit<Developer, 'id' | 'displayName'> };

/** The line under a developer's name, wherever they are offered as a partner. */
export const OwnerRecord = ({ owner }: Props) => (
  <>
    <ReliabilityBadge record={owner} />
    <Text variant="caption" tone="tertiary">
      {`${owner.completedCount} completed`}
    </Text>
  </>
);
