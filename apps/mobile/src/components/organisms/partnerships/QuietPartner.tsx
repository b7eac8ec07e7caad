import { missedInARow, wasNudgedToday, type Partnership } from '@turnabout/shared';
import { icons } from '@/theme';
import { serverNow } from '@/time';
import { Button } from '../../atoms';
import { Prompt } from './Prompt';
import { silenceOf } from './wording';

const MISSES_BEFORE_REPLACING = 2;

type Props = { swap: Partnership; onNudge: () => unknown; onFindReplacement: () => void };

export const QuietPartner = ({ swap, onNudge, onFindReplacement }: Props) => {
  const missed = missedInARow(swap.partnerDays);
  if (missed === 0) return null;
  const isNudged = wasNudgedToday(swap.partnerProgress, serverNow());
  const mayBeLost = missed >= MISSES_BEFORE_REPLACING;
  return (
    <Prompt
      tone="warning"
      icon={icons.hourglass}
      title="Gone quiet"
      message={[
        `Your partner ${silenceOf(missed)}.`,
        isNudged && 'You nudged them today.',
        mayBeLost && 'A new tester needs 14 days of their own, so look for one soon.',
      ]
        .filter(Boolean)
        .join(' ')}
    >
      {isNudged ? null : <Button label="Nudge" icon={icons.bell} size="pill" onPress={onNudge} />}
      {mayBeLost ? (
        <Button
          label="Find a replacement"
          size="pill"
          variant="onTint"
          onPress={onFindReplacement}
        />
      ) : null}
    </Prompt>
  );
};
