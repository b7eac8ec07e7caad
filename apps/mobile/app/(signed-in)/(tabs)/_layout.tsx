import { Tabs } from 'expo-router/js-tabs';
import { tabsProps } from '@/navigation/navigatorProps';
import { AppTabBar } from '@/shell/AppTabBar';

export default function TabsLayout() {
  return <Tabs {...tabsProps} tabBar={(props) => <AppTabBar {...props} />} />;
}
