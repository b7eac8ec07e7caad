import {
  awaitsAdding,
  missedInARow,
  nextStepOf,
  openObstacle,
  type Partnership,
  type TesterStep,
} from '@turnabout/shared';
import { icons } from '@/theme';
import { Column, Divider } from '../../atoms';
import { Note } from '../../molecules';
import { silenceOf } from './wording';

const MY_NEXT_STEP: Partial<Record<TesterStep, string>> = {
  join_group: 'Next: join the Google Group',
  share_email: 'Next: share your Play email',
  be_added: 'Waiting to be added to the test',
  opt_in: 'Next: opt in to the test',
};

/** Approved evidence shows that the tester completed these steps without recording them. */
const SKIPPED_STEP_LABELS: Partial<Record<TesterStep, string>> = {
  join_group: 'Next: confirm that you joined and opted in',
  share_email: 'Next: confirm that you opted in',
  opt_in: 'Next: confirm that you opted in',
};

const describeMyNextStep = ({ myProgress, myDays, partnerApp }: Partnership) => {
  if (openObstacle(myProgress)) return 'You said that you can’t install';
  const step = nextStepOf(myProgress, partnerApp.admission);
  const hasApprovedDay = myDays.some(({ state }) => state === 'approved');
  const skippedStepLabel = hasApprovedDay ? SKIPPED_STEP_LABELS[step] : undefined;
  return skippedStepLabel ?? MY_NEXT_STEP[step];
};

type Props = { swap: Partnership };

/** Whatever about a running swap needs a look, beyond the day's evidence. */
export const SwapFlags = ({ swap }: Props) => {
  const missed = missedInARow(swap.partnerDays);
  const myStep = describeMyNextStep(swap);
  const flags = (
    [
      { icon: icons.listChecks, tone: 'accent', text: myStep },
      {
        icon: icons.userPlus,
        tone: 'accent',
        text: awaitsAdding(swap) && 'Add your partner to your test',
      },
      {
        icon: icons.triangleAlert,
        tone: 'warning',
        text: openObstacle(swap.partnerProgress) && 'Your partner can’t install your app',
      },
      {
        icon: icons.hourglass,
        tone: 'warning',
        text: missed > 0 && `Gone quiet: ${silenceOf(missed)}`,
      },
    ] as const
  ).filter(({ text }) => text);
  if (flags.length === 0) return null;

  return (
    <>
      <Divider />
      <Column gap="xs">
        {flags.map(({ text, ...look }) => (
          <Note key={String(text)} {...look}>
            {text}
          </Note>
        ))}
      </Column>
    </>
  );
};
