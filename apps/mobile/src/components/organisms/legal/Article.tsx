import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Card, Column, Row, Text } from '../../atoms';
import { PointList, type Point } from '../../molecules';

/** A paragraph, or a list of bullets. */
type Passage = string | readonly string[];

export type ArticleText = {
  inShort: readonly Point[];
  sections: readonly { title: string; passages: readonly Passage[]; Figure?: ComponentType }[];
};

type Props = { text: ArticleText };

const Bullets = ({ lines }: { lines: readonly string[] }) => (
  <Column gap="sm" role="list">
    {lines.map((line) => (
      <Row key={line} align="flex-start" role="listitem">
        <Text aria-hidden tone="accent" style={styles.bullet}>
          •
        </Text>
        <Text tone="secondary">{line}</Text>
      </Row>
    ))}
  </Column>
);

/** A page of reading: its gist in a tinted card, then the sections. */
export const Article = ({ text: { inShort, sections } }: Props) => (
  <Column gap="xl" style={styles.article}>
    <Card tone="accent" style={styles.gist}>
      <PointList points={inShort} tone="accent" />
    </Card>
    {sections.map(({ title, passages, Figure }) => (
      <Column key={title} gap="sm">
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {passages.map((passage) =>
          typeof passage === 'string' ? (
            <Text key={passage} tone="secondary">
              {passage}
            </Text>
          ) : (
            <Bullets key={passage[0]} lines={passage} />
          ),
        )}
        {Figure ? <Figure /> : null}
      </Column>
    ))}
  </Column>
);

const styles = StyleSheet.create({
  article: { paddingBottom: space.sm },
  gist: { padding: space.lg },
  bullet: { flexShrink: 0, paddingLeft: space.xs },
});
