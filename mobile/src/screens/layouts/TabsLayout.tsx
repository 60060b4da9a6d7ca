import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '@/components/shell/TabBar';

export function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false, freezeOnBlur: true }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
