import type { Process } from '@prepline/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, ColourDot, Column, ListRow } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useIsReadOnly } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useWorkspaceState';
import { processSettingStrings } from '@/i18n/workflow';
import { listStandardJobs } from '@/lib/settings/listStandardJobs';
import { joinDetails } from '@/lib/text';
import { ProcessDragHandle } from './ProcessDragHandle';

/** With `moveButtons`, the row shows them in place of its link. */
export function ProcessOrderRow({ process, moveButtons }: { process: Process; moveButtons: ReactNode }) {
  const isReadOnly = useIsReadOnly();
  const templateCount = listStandardJobs(useSettings(), process.id).length;
  const summary = joinDetails(
    process.requiresApproval && processSettingStrings.requiresApproval,
    process.waitsForEarlierProcesses && processSettingStrings.waitsSummary,
    processSettingStrings.formatStandardJobs(templateCount),
  );
  const linkProps = { subtitle: summary, onPress: () => router.navigate(`/settings/processes/${process.id}`) };

  return (
    <Card style={[styles.card, !isReadOnly && styles.withHandle]}>
      {!isReadOnly && <ProcessDragHandle processId={process.id} />}
      <Column isFlexible>
        <ListRow
          title={process.name}
          leading={<ColourDot colour={process.colour} size={14} />}
          {...(!moveButtons && linkProps)}
        />
      </Column>
      {moveButtons}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  withHandle: { paddingLeft: 0 },
});
