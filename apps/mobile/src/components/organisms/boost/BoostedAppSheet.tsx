import { type OwnApp, runningBoostEnd } from '@turnabout/shared';
import { calendarDate } from '@/time';
import { AppIcon, Column } from '../../atoms';
import { ChoiceRow, NameRow, Sheet } from '../../molecules';

type Props = {
  visible: boolean;
  apps: readonly OwnApp[];
  chosenId: string;
  now: Date;
  onChoose: (id: string) => void;
  onClose: () => void;
};

const stateOf = (app: OwnApp, now: Date) => {
  const end = runningBoostEnd(app, now);
  if (app.status === 'unlisted') return 'Unlisted';
  return end ? `Boosted until ${calendarDate(end, now)}` : 'Not boosted';
};

export const BoostedAppSheet = ({ apps, chosenId, now, onChoose, ...sheet }: Props) => (
  <Sheet title="Boost which app?" {...sheet}>
    <Column role="radiogroup" aria-label="App">
      {apps.map((app) => (
        <ChoiceRow
          key={app.id}
          kind="radio"
          checked={app.id === chosenId}
          onPress={() => {
            onChoose(app.id);
            sheet.onClose();
          }}
          label={
            <NameRow
              leading={<AppIcon name={app.name} uri={app.iconUrl} size={44} />}
              name={app.name}
              detail={stateOf(app, now)}
            />
          }
        />
      ))}
    </Column>
  </Sheet>
);
