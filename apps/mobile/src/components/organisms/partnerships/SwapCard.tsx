import { TEST_DAYS, type Partnership } from '@turnabout/shared';
import { memo } from 'react';
import { useLargeText } from '@/theme';
import { serverNow } from '@/time';
import { Card, Column, Row, Text } from '../../atoms';
import { AppPair, NameRow } from '../../molecules';
import { SwapFlags } from './SwapFlags';
import { SwapStrips } from './SwapStrips';
import { TodayBadge } from './TodayBadge';
import { datesOf, endingOf, isolated } from './wording';

type Props = { swap: Partnership; onOpen: (id: string) => void };

const headlineOf = (swap: Partnership): string => {
  if (swap.status === 'active') return `Day ${swap.dayNumber ?? 1} of ${TEST_DAYS}`;
  return swap.status === 'ended' ? endingOf(swap) : datesOf(swap, serverNow());
};

export const SwapCard = memo(function SwapCard({ swap, onOpen }: Props) {
  const { myApp, partnerApp, partner } = swap;
  return (
    <Card testID="swap" onPress={() => onOpen(swap.id)}>
      <NameRow
        leading={
          <AppPair
            mine={{ name: myApp.name, uri: myApp.iconUrl }}
            theirs={{ name: partnerApp.name, uri: partnerApp.iconUrl }}
            size={useLargeText() ? 26 : undefined}
          />
        }
        name={partnerApp.name}
        detail={`${isolated(partner.displayName)} · for ${myApp.name}`}
      />
      <Column gap="sm">
        <Row spread wrap>
          <Text variant="label">{headlineOf(swap)}</Text>
          <TodayBadge swap={swap} />
        </Row>
        {swap.endReason ? (
          <Text variant="small" tone="secondary" align="auto" numberOfLines={3}>
            “{swap.endReason}”
          </Text>
        ) : null}
        <SwapStrips swap={swap} />
      </Column>
      {swap.status === 'active' ? <SwapFlags swap={swap} /> : null}
    </Card>
  );
});
