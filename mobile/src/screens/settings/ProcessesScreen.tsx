import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui';
import { ArchivedProcessList } from '@/components/workflow/ArchivedProcessList';
import { ProcessOrderList } from '@/components/workflow/ProcessOrderList';
import { ProcessSheet } from '@/components/workflow/ProcessSheet';
import { WorkflowScreen } from '@/components/workflow/WorkflowScreen';
import { SPACING } from '@/constants/theme';
import { processSettingStrings } from '@/i18n/workflow';

export function ProcessesScreen() {
  // The screen has its own scroll view, which a drag scrolls when it nears an edge.
  const scrollableRef = useAnimatedRef<Animated.ScrollView>();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <WorkflowScreen
      isScrollable={false}
      title={processSettingStrings.title}
      addLabel={processSettingStrings.add}
      addSheet={<ProcessSheet />}
    >
      <Animated.ScrollView ref={scrollableRef} contentContainerStyle={[styles.content, { paddingBottom }]}>
        <AppText tone="secondary">{processSettingStrings.introduction}</AppText>
        <ProcessOrderList scrollableRef={scrollableRef} />
        <ArchivedProcessList />
      </Animated.ScrollView>
    </WorkflowScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
