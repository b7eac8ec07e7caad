import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Divider, Text } from '../atoms';

type Props = { title?: string; children: ReactNode };

/** A card of rows with a line between each two. */
export const RowGroup = ({ title, children }: Props) => (
  <Column gap="sm">
    {title ? (
      <Text role="heading" aria-level={2} variant="label" tone="secondary">
        {title}
      </Text>
    ) : null}
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 ? <Divider /> : null}
            {row}
          </Fragment>
        ))}
    </Card>
  </Column>
);

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
});
