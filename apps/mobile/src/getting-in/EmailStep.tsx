import { isDue, openObstacle, type Partnership } from '@turnabout/shared';
import { useState, type ComponentProps } from 'react';
import { api } from '@/api';
import { Button } from '@/components/atoms';
import { Step } from '@/components/organisms/getting-in';
import { makeMove } from '@/partnerships/makeMove';
import { openSubmit } from '@/partnerships/routes';
import { useMe } from '@/profile';
import { icons } from '@/theme';
import { PlayEmailSheet } from './PlayEmailSheet';

type Props = Pick<ComponentProps<typeof Step>, 'number' | 'state'> & { swap: Partnership };

/** The first step into a test that admits people by an email list. */
export const EmailStep = ({ swap, ...place }: Props) => {
  const { playEmail } = useMe();
  const [isAsking, setAsking] = useState(false);
  const ask = () => setAsking(true);
  const sheet = <PlayEmailSheet swap={swap} visible={isAsking} onClose={() => setAsking(false)} />;

  const shared = swap.myProgress.playEmail;
  if (!shared) {
    return (
      <Step
        {...place}
        title="Share your Play email"
        detail={`Your partner puts ${playEmail ?? 'it'} on the tester list. Nobody else sees it.`}
      >
        <Button
          label="Share my Play email"
          icon={icons.mail}
          size="pill"
          onPress={playEmail ? () => makeMove(api.sharePlayEmail, swap) : ask}
        />
        {sheet}
      </Step>
    );
  }

  // An open "I can't install" makes the same offer itself.
  const offersShot = isDue(swap.myDays, swap.dayNumber) && !openObstacle(swap.myProgress);
  const meanwhile = offersShot
    ? ' Until then, a screenshot of what the test link shows is fair evidence.'
    : '';
  return (
    <Step
      {...place}
      title={place.state === 'done' ? 'Added to the tester list' : 'Waiting to be added'}
      detail={`Your partner has to put ${shared} on their list.${meanwhile}`}
    >
      {offersShot ? (
        <Button label="Send a screenshot" size="pill" onPress={() => openSubmit([swap.id])} />
      ) : null}
      <Button label="Change email" size="pill" variant="tonal" onPress={ask} />
      {sheet}
    </Step>
  );
};
