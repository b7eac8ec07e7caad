import { awaitsAdding, countOf, type AppLabel, type Partnership } from '@turnabout/shared';
import { useState } from 'react';
import { AppIcon, Avatar, Button, Column } from '@/components/atoms';
import { ButtonRow, ChoiceRow, FactRow, NameRow, Note, RowGroup } from '@/components/molecules';
import { describeProgress } from '@/components/organisms/getting-in';
import { icons } from '@/theme';
import { copyEmails, markAdded } from './admitting';

type Props = { app: AppLabel; swaps: Partnership[] };

export const TestersOfApp = ({ app, swaps }: Props) => {
  const waiting = swaps.filter(awaitsAdding);
  const others = swaps.filter((swap) => !awaitsAdding(swap));
  // Someone who arrives after the copy starts unticked, so they are not marked without being added.
  const [tickedIds, setTickedIds] = useState(() => waiting.map(({ id }) => id));
  const ticked = waiting.filter(({ id }) => tickedIds.includes(id));
  const toggle = (id: string) =>
    setTickedIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));

  return (
    <Column gap="md">
      <NameRow leading={<AppIcon name={app.name} uri={app.iconUrl} size={28} />} name={app.name} />
      <RowGroup>
        {waiting.map(({ id, partner, partnerProgress }) => (
          <ChoiceRow
            key={id}
            kind="checkbox"
            leading={<Avatar name={partner.displayName} size={32} />}
            label={partner.displayName}
            detail={partnerProgress.playEmail ?? undefined}
            checked={tickedIds.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </RowGroup>
      {ticked.length > 0 ? (
        <ButtonRow>
          <Button
            label={`Copy ${countOf(ticked.length, 'email')}`}
            icon={icons.copy}
            variant="tonal"
            onPress={() => copyEmails(ticked)}
          />
          <Button label={`Mark ${ticked.length} as added`} onPress={() => markAdded(ticked)} />
        </ButtonRow>
      ) : (
        <Note>Tick the testers that you are adding.</Note>
      )}
      {others.length > 0 ? (
        <RowGroup title="Its other partners">
          {others.map(({ id, partner, partnerProgress, myApp }) => (
            <FactRow
              key={id}
              label={partner.displayName}
              value={describeProgress(partnerProgress, myApp.admission)}
            />
          ))}
        </RowGroup>
      ) : null}
    </Column>
  );
};
