import type { ReactNode } from 'react';
import { Column, Row, Text } from '../atoms';

type Props = {
  title: string;
  /** A count or a text button at the end of the heading. */
  aside?: ReactNode;
  children?: ReactNode;
};

export const Section = ({ title, aside, children }: Props) => (
  <Column gap="md">
    <Row spread wrap>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {aside}
    </Row>
    {children}
  </Column>
);
