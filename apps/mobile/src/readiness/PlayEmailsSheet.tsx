import {
  countOf,
  type OwnApp,
  playEmailCsv,
  type Readiness,
  sortPlayEmails,
} from '@turnabout/shared';
import { Button, Card, Text } from '@/components/atoms';
import { ButtonRow, Callout, EmptyState, Sheet, showToast } from '@/components/molecules';
import { copyPlayEmails } from '@/getting-in/admitting';
import { saveTextFile } from '@/platform/saveTextFile';
import { icons } from '@/theme';

type Props = { app: OwnApp; readiness: Readiness; onClose: () => void };

export const PlayEmailsSheet = ({ app, readiness, onClose }: Props) => {
  const shared = readiness.partners.flatMap(({ playEmail }) => playEmail ?? []);
  const { usable, heldBack } = sortPlayEmails(shared);
  const save = () =>
    saveTextFile('testers.csv', 'text/csv', playEmailCsv(usable)).catch(() =>
      showToast({
        message: 'The file couldn’t be saved. Copy the emails instead.',
        tone: 'danger',
      }),
    );

  return (
    <Sheet
      visible
      title="Play emails"
      onClose={onClose}
      footer={
        usable.length > 0 ? (
          <ButtonRow>
            <Button label="Save CSV" icon={icons.download} variant="outline" onPress={save} />
            <Button
              label={`Copy ${countOf(usable.length, 'email')}`}
              icon={icons.copy}
              onPress={() => copyPlayEmails(usable)}
            />
          </ButtonRow>
        ) : null
      }
    >
      {shared.length === 0 ? (
        <EmptyState
          icon={icons.mail}
          title="No emails shared yet"
          message={
            app.admission === 'google_group'
              ? 'Your testers get in by a Google Group, so you don’t need any.'
              : 'Partners share theirs as their first step into your test.'
          }
        />
      ) : null}
      {usable.length > 0 ? (
        <>
          <Callout tone="warning" icon={icons.triangleAlert} title="A CSV replaces your whole list">
            Uploading it to the Play Console drops everyone who isn’t in it, outside testers too.
            Pasting the emails only adds to the list.
          </Callout>
          <Card tone="neutral">
            <Text variant="small" selectable>
              {usable.join('\n')}
            </Text>
          </Card>
        </>
      ) : null}
      {heldBack.length > 0 ? (
        <Callout icon={icons.info} title="Add by hand">
          {`A spreadsheet would take these for formulas, so they are left out: ${heldBack.join(', ')}`}
        </Callout>
      ) : null}
    </Sheet>
  );
};
