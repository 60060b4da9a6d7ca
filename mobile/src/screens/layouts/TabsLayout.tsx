import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '@/components/shell/TabBar';
import { useNotificationNavigation } from '@/hooks/inbox/useNotificationNavigation';

export function TabsLayout() {
  useNotificationNavigation();
  return (
    <Tabs screenOptions={{ headerShown: false, freezeOnBlur: true }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
