import { isDue, OBSTACLES, type Obstacle, type Partnership } from '@turnabout/shared';
import { useState } from 'react';
import { api } from '@/api';
import { Text } from '@/components/atoms';
import { Callout, ConfirmSheet, MenuRow, RowGroup, Sheet, showToast } from '@/components/molecules';
import { OBSTACLE_WORDING } from '@/components/organisms/getting-in';
import { showPartnership } from '@/partnerships/queries';
import { openSubmit } from '@/partnerships/routes';

type Props = { swap: Partnership; onClose: () => void };

/** From the causes, to the remedy for one, to telling the owner, to a screenshot of it. */
export const ObstacleSheet = ({ swap, onClose }: Props) => {
  const [cause, setCause] = useState<Obstacle>();
  const [isTold, setTold] = useState(false);

  if (isTold) {
    return (
      <ConfirmSheet
        visible
        title="Your partner has been told"
        message="The days don’t stop while you wait. A screenshot of what stops you is fair evidence for today."
        cancelLabel="Not now"
        confirmLabel="Send a screenshot"
        onConfirm={() => {
          onClose();
          openSubmit([swap.id]);
        }}
        onClose={onClose}
      />
    );
  }

  if (cause) {
    const wording = OBSTACLE_WORDING[cause];
    const tell = async () => {
      showPartnership(await api.reportObstacle({ params: { id: swap.id }, body: { cause } }));
      if (isDue(swap.myDays, swap.dayNumber)) {
        setTold(true);
        return;
      }
      onClose();
      showToast({ message: 'Your partner has been told.', tone: 'good' });
    };
    return (
      <ConfirmSheet
        visible
        title={wording.cause}
        message={wording.forTester}
        cancelLabel="Back"
        confirmLabel="Tell my partner"
        onConfirm={tell}
        onClose={() => setCause(undefined)}
      >
        <Callout title="Still stuck? Your partner will read:">{wording.forOwner}</Callout>
      </ConfirmSheet>
    );
  }

  const hasGroup = swap.partnerApp.admission === 'google_group';
  return (
    <Sheet visible title="What’s in the way?" onClose={onClose}>
      <Text tone="secondary">Pick the closest. Many have a fix that you can try yourself.</Text>
      <RowGroup>
        {OBSTACLES.filter((one) => hasGroup || one !== 'group_closed').map((one) => (
          <MenuRow
            key={one}
            label={OBSTACLE_WORDING[one].cause}
            detail={OBSTACLE_WORDING[one].sign}
            onPress={() => setCause(one)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};
