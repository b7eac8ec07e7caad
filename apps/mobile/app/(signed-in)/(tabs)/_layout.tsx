import { Tabs } from 'expo-router/js-tabs';
import { AppTabBar } from '@/shell/AppTabBar';

export default function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <AppTabBar {...props} />} />
  );
}
