import type { OwnApp, TestRecord } from '@turnabout/shared';
import { Button, Card, Column, Text } from '@/components/atoms';
import { ButtonRow, Callout, PlayNotice, Section } from '@/components/molecules';
import { StackPage } from '@/components/templates';
import { copyText, shareText } from '@/handoff';
import { goBack } from '@/navigation';
import { ConnectionBanner, refreshTopics } from '@/offline';
import { icons } from '@/theme';
import { useNow } from '@/time';
import { recordPartsOf, recordTextOf, type RecordPart } from './recordText';

const MOST_LINES_SHOWN = 20;

type Props = { app: OwnApp; record: TestRecord; updatedAt: number };

const Topic = ({ heading, lines }: RecordPart['topics'][number]) => (
  <Column gap="xs">
    <Text role="heading" aria-level={3} variant="label">
      {heading}
    </Text>
    {lines.slice(0, MOST_LINES_SHOWN).map((line, index) => (
      <Text key={index} variant="small" tone="secondary" selectable>
        {line}
      </Text>
    ))}
    {lines.length > MOST_LINES_SHOWN ? (
      <Text
        variant="small"
        tone="tertiary"
      >{`And ${lines.length - MOST_LINES_SHOWN} more, which the copy includes.`}</Text>
    ) : null}
  </Column>
);

export const RecordPage = ({ app, record, updatedAt }: Props) => {
  const parts = recordPartsOf(app, record, useNow());
  return (
    <StackPage
      title="Test record"
      subtitle={app.name}
      onBack={goBack}
      banner={<ConnectionBanner updatedAt={updatedAt} />}
      onRefresh={() => refreshTopics('evidence')}
      footer={
        <ButtonRow>
          <Button
            label="Share"
            icon={icons.share}
            variant="outline"
            onPress={() => shareText(recordTextOf(app, parts))}
          />
          <Button
            label="Copy"
            icon={icons.copy}
            onPress={() => copyText(recordTextOf(app, parts), 'Record copied.')}
          />
        </ButtonRow>
      }
    >
      <Callout tone="accent" icon={icons.fileText} title="Facts for Google’s production form">
        Only what was recorded here, with testers numbered. Write the answers in your own words.
      </Callout>
      {parts.map(({ title, topics }) => (
        <Section key={title} title={title}>
          <Card>
            {topics.map((topic) => (
              <Topic key={topic.heading} {...topic} />
            ))}
          </Card>
        </Section>
      ))}
      <PlayNotice />
    </StackPage>
  );
};
