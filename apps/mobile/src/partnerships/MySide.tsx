import type { Partnership } from '@turnabout/shared';
import { Button } from '@/components/atoms';
import { SideCard } from '@/components/organisms/partnerships';
import { GettingInSteps, needsSteps } from '@/getting-in/GettingInSteps';
import { MyAccess } from '@/getting-in/MyAccess';
import { openLink } from '@/handoff';
import { MyPromise } from '@/stays/MyPromise';
import { openDay } from './routes';
import { TodaysEvidence } from './TodaysEvidence';

type Props = { swap: Partnership };

export const MySide = ({ swap }: Props) => {
  const { id, partnerApp } = swap;
  const isActive = swap.status === 'active';
  const isGettingIn = isActive && needsSteps(swap);
  return (
    <SideCard
      side="mine"
      app={partnerApp}
      days={swap.myDays}
      onOpenDay={(dayNumber) => openDay(id, 'mine', dayNumber)}
      trailing={
        partnerApp.testLink ? (
          <Button
            label="Open test link"
            size="pill"
            variant="tonal"
            onPress={() => openLink(partnerApp.testLink)}
          />
        ) : null
      }
      lead={
        isGettingIn ? (
          <>
            <GettingInSteps swap={swap} />
            <MyAccess swap={swap} />
          </>
        ) : null
      }
    >
      {isActive && !isGettingIn ? <MyAccess swap={swap} /> : null}
      {isActive ? <TodaysEvidence swap={swap} isMainAction={!isGettingIn} /> : null}
      {isGettingIn ? null : <MyPromise swap={swap} />}
    </SideCard>
  );
};
