import { type OwnApp, PLAY_CONSOLE_LINK, type Readiness } from '@turnabout/shared';
import { useState } from 'react';
import { Button } from '@/components/atoms';
import { Callout, PlayNotice } from '@/components/molecules';
import { Prompt } from '@/components/organisms/partnerships';
import {
  AtRiskCallout,
  FinishedTestersCallout,
  hasDayCome,
  isWoundUp,
  ReadinessCard,
  ToolTiles,
} from '@/components/organisms/readiness';
import { openLink } from '@/handoff';
import { openAppPage } from '@/listing';
import { icons } from '@/theme';
import { useNow } from '@/time';
import type { OwnerSheet } from './OwnerSheets';
import { askToStay } from './queries';
import { TesterSheet } from './TesterSheet';

type Props = { app: OwnApp; readiness: Readiness; onOpen: (sheet: OwnerSheet) => void };

const NextStep = ({ app, readiness, onOpen, now }: Props & { now: Date }) => {
  if (isWoundUp(readiness)) {
    return (
      <Callout
        tone="accent"
        icon={icons.rotateCcw}
        title="Did Google ask for more testing?"
        action={{ label: 'Another round', onPress: () => onOpen('round') }}
      />
    );
  }
  if (!hasDayCome(readiness, now)) {
    return (
      <>
        <FinishedTestersCallout
          readiness={readiness}
          now={now}
          onAsk={() => askToStay(app.id, { group: 'finished' })}
        />
        <AtRiskCallout
          partners={readiness.partners}
          now={now}
          onAsk={() => askToStay(app.id, { group: 'at_risk' })}
        />
      </>
    );
  }
  return (
    <Prompt
      tone="good"
      icon={icons.partyPopper}
      title="Time to apply"
      message="Apply for production in the Play Console, with your test record at hand. Release your testers once Google has said yes."
    >
      <Button
        label="Open Play Console"
        icon={icons.externalLink}
        size="pill"
        onPress={() => openLink(PLAY_CONSOLE_LINK)}
      />
      <Button
        label="Release testers"
        size="pill"
        variant="onTint"
        onPress={() => onOpen('release')}
      />
    </Prompt>
  );
};

/** The count, what it calls for next, and the owner's tools. */
export const Progress = (props: Props) => {
  const { app, readiness, onOpen } = props;
  const now = useNow();
  const [testerId, setTesterId] = useState<string>();
  const hasBegun = readiness.partners.length + readiness.outsiders.length > 0;
  const isTestOver = isWoundUp(readiness) || hasDayCome(readiness, now);
  const nextStep = <NextStep {...props} now={now} />;

  return (
    <>
      {isTestOver ? nextStep : null}
      <ReadinessCard
        readiness={readiness}
        now={now}
        pendingCount={app.pendingCount}
        onOpenTester={setTesterId}
        onFill={() => onOpen('fill')}
      />
      {isTestOver ? null : nextStep}
      {hasBegun ? (
        <ToolTiles
          tools={[
            { label: 'Testers', icon: icons.users, onPress: () => openAppPage(app.id, 'roster') },
            {
              label: 'Feedback',
              icon: icons.lightbulb,
              onPress: () => openAppPage(app.id, 'feedback'),
            },
            { label: 'Tell all', icon: icons.megaphone, onPress: () => onOpen('tell') },
            { label: 'Record', icon: icons.fileText, onPress: () => openAppPage(app.id, 'record') },
          ]}
        />
      ) : null}
      <PlayNotice />
      <TesterSheet
        appId={app.id}
        readiness={readiness}
        testerId={testerId}
        onClose={() => setTesterId(undefined)}
      />
    </>
  );
};
