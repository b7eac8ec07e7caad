import {
  countDays,
  EVIDENCE_STATES,
  nextStepOf,
  storeLinkFor,
  type Partnership,
  type TesterStep,
} from '@turnabout/shared';
import { api } from '@/api';
import { Button, Column } from '@/components/atoms';
import { Step } from '@/components/organisms/getting-in';
import { openLink } from '@/handoff';
import { makeMove } from '@/partnerships/makeMove';
import { optInAndPromise } from '@/stays/queries';
import { icons } from '@/theme';
import { EmailStep } from './EmailStep';

const NUMBERS: Record<TesterStep, number> = {
  join_group: 1,
  share_email: 1,
  be_added: 1,
  opt_in: 2,
  install: 3,
  done: 4,
};

/** Someone who has opted in and is sending evidence needs no telling to install. */
export const needsSteps = ({ myProgress, myDays }: Partnership): boolean =>
  !myProgress.optedInAt ||
  (!myProgress.installedAt && !myProgress.obstacle && countDays(myDays, ...EVIDENCE_STATES) === 0);

type ErrandProps = {
  link: string | null;
  goLabel: string;
  doneLabel: string;
  onDone: () => unknown;
};

/** A step is done on Google's pages, which tell us nothing, so the tester says when it is. */
const Errand = ({ link, goLabel, doneLabel, onDone }: ErrandProps) => (
  <>
    {link ? (
      <Button
        label={goLabel}
        icon={icons.externalLink}
        size="pill"
        onPress={() => openLink(link)}
      />
    ) : null}
    <Button label={doneLabel} size="pill" variant="tonal" onPress={onDone} />
  </>
);

type Props = { swap: Partnership };

export const GettingInSteps = ({ swap }: Props) => {
  const { admission, groupLink, testLink, packageName } = swap.partnerApp;
  const current = NUMBERS[nextStepOf(swap.myProgress, admission)];
  const place = (number: number) => {
    const passedOrNot = number < current ? 'done' : 'later';
    return { number, state: number === current ? 'current' : passedOrNot } as const;
  };
  return (
    <Column role="list" aria-label="Getting into the test" gap="md">
      {admission === 'google_group' ? (
        <Step
          {...place(1)}
          title="Join the Google Group"
          detail="Use the Google account that your Play Store uses."
        >
          <Errand
            link={groupLink}
            goLabel="Open group"
            doneLabel="I joined"
            onDone={() => makeMove(api.joinGroup, swap)}
          />
        </Step>
      ) : (
        <EmailStep {...place(1)} swap={swap} />
      )}
      <Step
        {...place(2)}
        title="Opt in to the test"
        detail="Accept the invitation with that same account. Google needs you for longer than this swap, so please stay opted in until your partner releases you. That takes no extra screenshots."
      >
        <Errand
          link={testLink}
          goLabel="Open invitation"
          doneLabel="I opted in, and I’ll stay"
          onDone={() => makeMove(optInAndPromise, swap)}
        />
        <Button
          label="I opted in, but can’t promise"
          size="pill"
          variant="text"
          onPress={() => makeMove(api.optIn, swap)}
        />
      </Step>
      <Step
        {...place(3)}
        title="Install the app"
        detail="Searching the store won’t find it, so use this link."
      >
        <Errand
          link={storeLinkFor(packageName)}
          goLabel="Open in Play"
          doneLabel="I installed it"
          onDone={() => makeMove(api.confirmInstall, swap)}
        />
      </Step>
    </Column>
  );
};
