import {
  countOf,
  isAtPartnershipLimit,
  MAX_ACTIVE_PARTNERSHIPS,
  MAX_OUTGOING_REQUESTS,
} from '@turnabout/shared';
import { Button } from '@/components/atoms';
import { ButtonRow } from '@/components/molecules';
import { ButtonCaption } from '@/components/organisms/requests';
import { useMe } from '@/profile';
import { describeLimit } from '@/requests/partnershipLimit';
import { icons } from '@/theme';

type Props = {
  tickedCount: number;
  neededCount: number;
  room: number;
  onTickNeeded: () => void;
  onClear: () => void;
  onSend: () => Promise<void>;
};

const costOf = (count: number, activeCount: number) => {
  if (isAtPartnershipLimit(activeCount))
    return `${describeLimit('You')} New ones would have to wait.`;
  const free = MAX_ACTIVE_PARTNERSHIPS - activeCount;
  if (count > free)
    return `You have room for ${countOf(free, 'more swap')}. The rest would have to wait.`;
  const apps = countOf(count, activeCount > 0 ? 'more app' : 'app');
  return `${countOf(count, 'swap')} would mean ${apps} to open every day.`;
};

export const SendBar = ({
  tickedCount,
  neededCount,
  room,
  onTickNeeded,
  onClear,
  onSend,
}: Props) => {
  const { activeCount } = useMe();
  const count = tickedCount || neededCount;
  const isOverLimit = count > room;
  return (
    <>
      {tickedCount > 0 ? (
        <ButtonRow favourLast>
          <Button label="Clear" variant="outline" onPress={onClear} />
          <Button
            label={`Send ${countOf(tickedCount, 'request')}`}
            icon={icons.send}
            disabled={isOverLimit}
            onPress={onSend}
          />
        </ButtonRow>
      ) : (
        <Button label={`Select ${neededCount}`} icon={icons.listChecks} onPress={onTickNeeded} />
      )}
      <ButtonCaption>
        {isOverLimit
          ? `At most ${MAX_OUTGOING_REQUESTS} requests can wait at once. You have room for ${room}.`
          : costOf(count, activeCount)}
      </ButtonCaption>
    </>
  );
};
