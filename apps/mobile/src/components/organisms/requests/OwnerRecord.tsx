import type { Developer } from '@turnabout/shared';
import { Text } from '../../atoms';
import { ReliabilityBadge } from '../../molecules';

type Props = { owner: Developer; onExplain?: () => void };

/** The line under a developer's name, wherever they are offered as a partner. */
export const OwnerRecord = ({ owner, onExplain }: Props) => (
  <>
    <ReliabilityBadge record={owner} onPress={onExplain} />
    <Text variant="caption" tone="tertiary">
      {`${owner.completedCount} completed`}
    </Text>
  </>
);
