import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { AppText, CountBadge, Icon, Touchable } from '@/components/ui';
import { RADIUS, SPACING, TARGET_SIZE } from '@/constants/theme';
import { useApprovalCount } from '@/hooks/jobs/useApprovalCount';
import { useTheme } from '@/hooks/useTheme';
import { useToastClearance } from '@/hooks/useToastClearance';
import { useIsManager } from '@/hooks/useWorkspaceState';
import { shellStrings } from '@/i18n/shell';

const { tabs } = shellStrings;

const TAB_HEIGHT = 65;
const CHECK_IN_BUTTON_CLEARANCE = TARGET_SIZE.primary + SPACING.lg;

const MANAGER_TABS = [
  { route: 'index', label: tabs.vehicles, icon: 'vehicle' },
  { route: 'jobs', label: tabs.jobs, icon: 'jobs' },
  { route: 'approvals', label: tabs.approvals, icon: 'approvals' },
  { route: 'clock', label: tabs.clock, icon: 'clock' },
  { route: 'reports', label: tabs.reports, icon: 'reports' },
] as const;

const PROCESS_USER_TABS = [
  { route: 'index', label: tabs.vehicles, icon: 'vehicle' },
  { route: 'jobs', label: tabs.myJobs, icon: 'jobs' },
  { route: 'clock', label: tabs.clock, icon: 'clock' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const selectedRoute = state.routes[state.index]?.name;
  useToastClearance(TAB_HEIGHT + (selectedRoute === 'index' ? CHECK_IN_BUTTON_CLEARANCE : 0));
  const theme = useTheme();
  const visibleTabs = useIsManager() ? MANAGER_TABS : PROCESS_USER_TABS;
  const approvalCount = useApprovalCount();

  function selectTab(routeName: string): void {
    // The selected tab's list scrolls to the top on this event.
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: theme.background, borderColor: theme.border, paddingBottom: insets.bottom },
      ]}
    >
      {visibleTabs.map(({ route, label, icon }) => {
        const isSelected = route === selectedRoute;
        const count = route === 'approvals' ? approvalCount : 0;
        const tone = isSelected ? 'action' : 'secondary';
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? shellStrings.formatTabWithCount(label, count) : label}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View
              collapsable={false}
              style={[styles.pill, isSelected && { backgroundColor: theme.tones.action.background }]}
            >
              <Icon name={isSelected ? `${icon}Selected` : icon} size={24} tone={tone} />
              <CountBadge count={count} />
            </View>
            <AppText variant="micro" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  tab: { flex: 1, minHeight: TAB_HEIGHT, maxWidth: 144, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  pill: { width: 54, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
});
