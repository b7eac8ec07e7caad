import { isDue, wasNudgedToday, type Partnership } from '@turnabout/shared';
import { Button } from '@/components/atoms';
import { Note } from '@/components/molecules';
import { SideCard } from '@/components/organisms/partnerships';
import { GettingInSteps, needsSteps } from '@/getting-in/GettingInSteps';
import { MyAccess } from '@/getting-in/MyAccess';
import { openLink } from '@/handoff';
import { icons } from '@/theme';
import { serverNow } from '@/time';
import { openDay, openSubmit } from './routes';

type Props = { swap: Partnership };

const TodaysEvidence = ({ swap: { id, myDays, myProgress, dayNumber } }: Props) => {
  const today = myDays.find((day) => day.dayNumber === dayNumber);
  if (!today) return null;
  if (!isDue(myDays, dayNumber)) {
    return (
      <Button
        label="See today’s evidence"
        icon={icons.images}
        variant="outline"
        onPress={() => openDay(id, 'mine', today.dayNumber)}
      />
    );
  }
  return (
    <>
      {today.state === 'rejected' ? (
        <Note icon={icons.rotateCcw} tone="warning">
          Today’s evidence was rejected. Send it again before the day ends.
        </Note>
      ) : null}
      {wasNudgedToday(myProgress, serverNow()) ? (
        <Note icon={icons.bell} tone="warning">
          Your partner nudged you today.
        </Note>
      ) : null}
      <Button
        label="Submit today’s evidence"
        icon={icons.camera}
        onPress={() => openSubmit([id])}
      />
    </>
  );
};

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
      {isActive ? <TodaysEvidence swap={swap} /> : null}
    </SideCard>
  );
};
