import { countOf, MAX_ACTIVE_PARTNERSHIPS, MAX_OUTGOING_REQUESTS } from '@turnabout/shared';
import { Button } from '@/components/atoms';
import { ButtonRow } from '@/components/molecules';
import { ButtonCaption } from '@/components/organisms/requests';
import { useMe } from '@/profile';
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
  const isOverLimit = Math.max(count, 1) > room;
  const usual = count > 0 ? costOf(count, activeCount) : 'Tick the people you would like to ask.';
  return (
    <>
      <ButtonRow favourLast>
        {count > 0 ? (
          <Button
            label={tickedCount > 0 ? 'Clear' : `Select ${neededCount}`}
            variant={tickedCount > 0 ? 'outline' : 'primary'}
            onPress={tickedCount > 0 ? onClear : onTickNeeded}
          />
        ) : null}
        <Button
          label={tickedCount > 0 ? `Send ${countOf(tickedCount, 'request')}` : 'Send requests'}
          icon={icons.send}
          disabled={tickedCount === 0 || isOverLimit}
          onPress={onSend}
        />
      </ButtonRow>
      <ButtonCaption>
        {isOverLimit
          ? `At most ${MAX_OUTGOING_REQUESTS} requests can wait at once. You have room for ${room}.`
          : usual}
      </ButtonCaption>
    </>
  );
};
