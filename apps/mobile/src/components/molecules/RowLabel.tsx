import type { InkTone } from '@/theme';
import { Column, Text } from '../atoms';

type Props = { label: string; detail?: string; tone?: InkTone };

export const RowLabel = ({ label, detail, tone }: Props) => (
  <Column fill>
    <Text tone={tone} weight={tone === 'danger' ? 'semibold' : undefined}>
      {label}
    </Text>
    {detail ? (
      <Text variant="small" tone="secondary">
        {detail}
      </Text>
    ) : null}
  </Column>
);
