import type { ComponentProps } from 'react';
import { icons } from '@/theme';
import { Avatar, Badge, Text, Touchable } from '../../atoms';
import { NameRow } from '../../molecules';
import { rowStyles } from '../../molecules/rowStyles';
import { describeTester, type Tester } from './testers';

type Props = { tester: Tester; now: Date; onOpen: (id: string) => void };

const badgeOf = ({ partner, standing }: Tester): ComponentProps<typeof Badge> | undefined => {
  if (!partner) return { label: 'Outside' };
  if (standing !== 'counting' && standing !== 'joining') return undefined;
  if (partner.isQuiet) return { label: 'Quiet', tone: 'warning', icon: icons.hourglass };
  if (partner.isPromised) return { label: 'Staying', tone: 'good', icon: icons.check };
  return partner.isAtRisk ? { label: 'May leave', tone: 'warning' } : undefined;
};

export const TesterRow = ({ tester, now, onOpen }: Props) => {
  const badge = badgeOf(tester);
  return (
    <Touchable testID="tester" onPress={() => onOpen(tester.id)} style={rowStyles.block}>
      <NameRow
        leading={<Avatar name={tester.name} />}
        name={tester.name}
        trailing={badge ? <Badge {...badge} /> : null}
      >
        <Text variant="small" tone="secondary">
          {describeTester(tester, now)}
        </Text>
      </NameRow>
    </Touchable>
  );
};
