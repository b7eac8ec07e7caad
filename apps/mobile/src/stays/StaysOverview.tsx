import { type Stay, TESTERS_NEEDED } from '@turnabout/shared';
import { useState } from 'react';
import { AppIcon, Icon, Touchable } from '@/components/atoms';
import { Collapsible, NameRow, Note, RowGroup } from '@/components/molecules';
import { rowStyles } from '@/components/molecules/rowStyles';
import { isolated } from '@/components/organisms/partnerships';
import { openSwap } from '@/partnerships/routes';
import { icons } from '@/theme';
import { calendarDate, useNow } from '@/time';
import { PromisePrompt } from './PromisePrompt';

const outlookOf = ({ earliestApplyAt, testerCount }: Stay, now: Date) => {
  if (!earliestApplyAt) return `${testerCount} of ${TESTERS_NEEDED} testers so far`;
  return new Date(earliestApplyAt) > now
    ? `Until ${calendarDate(earliestApplyAt, now)} at least`
    : 'Until Google has answered';
};

/** Owners who are waiting to hear whether I will stay. */
export const StayRequests = ({ stays }: { stays: Stay[] }) =>
  stays
    .filter(({ state }) => state === 'asked')
    .map(({ app, owner, partnershipId, isInSwap }) => (
      <PromisePrompt
        key={app.id}
        partnershipId={partnershipId}
        appName={app.name}
        isInSwap={isInSwap}
        askedBy={isolated(owner.displayName)}
      />
    ));

/** It unfolds by itself once a promise is all that keeps me in some test. */
export const AppsToKeep = ({ kept }: { kept: Stay[] }) => {
  const now = useNow();
  const [choice, setChoice] = useState<boolean>();
  const pastFirst = [...kept].sort((one, other) => Number(one.isInSwap) - Number(other.isInSwap));

  return (
    <Collapsible
      title={`Apps to keep (${kept.length})`}
      open={choice ?? kept.some(({ isInSwap }) => !isInSwap)}
      onToggle={setChoice}
    >
      <RowGroup>
        {pastFirst.map((stay) => (
          <Touchable
            key={stay.app.id}
            testID="kept-app"
            onPress={() => openSwap(stay.partnershipId)}
            style={rowStyles.block}
          >
            <NameRow
              leading={<AppIcon name={stay.app.name} uri={stay.app.iconUrl} size={36} />}
              name={stay.app.name}
              detail={outlookOf(stay, now)}
              trailing={<Icon icon={icons.chevronRight} size={16} tone="tertiary" />}
            />
          </Touchable>
        ))}
      </RowGroup>
      <Note icon={icons.handshake}>
        You promised to stay opted in to these. You’ll be told when you’re released.
      </Note>
    </Collapsible>
  );
};
