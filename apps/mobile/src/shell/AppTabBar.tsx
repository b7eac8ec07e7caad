import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useUnreadTotal } from '@/chat/useUnreadTotal';
import { TabBar } from '@/components/molecules';
import { useTodoCount } from '@/partnerships/useTodoCount';
import { useIncomingCount } from '@/requests/useIncomingCount';
import { icons } from '@/theme';

type Props = Pick<BottomTabBarProps, 'state' | 'navigation'>;

export const AppTabBar = ({ state, navigation }: Props) => {
  const tabs = [
    { key: 'index', label: 'Discover', icon: icons.compass },
    { key: 'tests', label: 'My Tests', icon: icons.calendarCheck, count: useTodoCount() },
    { key: 'requests', label: 'Requests', icon: icons.arrowLeftRight, count: useIncomingCount() },
    { key: 'inbox', label: 'Inbox', icon: icons.messageCircle, count: useUnreadTotal() },
    { key: 'my-apps', label: 'My Apps', icon: icons.layoutGrid },
  ];

  const select = (name: string) => {
    const target = state.routes.find((route) => route.name === name)?.key;
    // `useScrollToTop` listens for this, to answer a second tap on the open tab.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  };

  return (
    <TabBar tabs={tabs} activeKey={state.routes[state.index]?.name ?? 'index'} onSelect={select} />
  );
};
