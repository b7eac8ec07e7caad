import type { Partnership } from '@turnabout/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { api } from '@/api';
import { IconButton } from '@/components/atoms';
import { MenuSheet, type MenuItem } from '@/components/molecules';
import { useSafety } from '@/safety';
import { icons } from '@/theme';
import { LeaveSheet } from './LeaveSheet';
import { makeMove } from './makeMove';

type Props = { swap: Partnership };

/** The header's buttons, and the sheets behind them. */
export const SwapActions = ({ swap }: Props) => {
  const [sheet, setSheet] = useState<'menu' | 'leave'>();
  const close = () => setSheet(undefined);
  const safety = useSafety({ person: swap.partner, about: { partnershipId: swap.id } });
  const chat = {
    label: 'Open chat',
    icon: icons.messageCircle,
    onPress: () => router.navigate(`/chat/${swap.id}`),
  };

  const items: MenuItem[] = [chat];
  if (swap.myProgress.playEmail) {
    items.push({
      label: 'Stop sharing my Play email',
      detail: swap.myProgress.playEmail,
      icon: icons.eyeOff,
      onPress: () => makeMove(api.withdrawPlayEmail, swap, 'Your Play email is no longer shared.'),
    });
  }
  items.push(...safety.menuItems);
  if (swap.status === 'active') {
    items.push({
      label: 'Leave partnership',
      icon: icons.doorOpen,
      danger: true,
      onPress: () => setSheet('leave'),
    });
  }

  return (
    <>
      <IconButton {...chat} />
      <IconButton label="More" icon={icons.ellipsisVertical} onPress={() => setSheet('menu')} />
      <MenuSheet
        visible={sheet === 'menu'}
        title={swap.partner.displayName}
        items={items}
        onClose={close}
      />
      <LeaveSheet
        swap={swap}
        visible={sheet === 'leave' && swap.status === 'active'}
        onClose={close}
      />
      {safety.sheets}
    </>
  );
};
