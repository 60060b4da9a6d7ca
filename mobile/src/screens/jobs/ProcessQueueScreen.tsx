import type { Process } from '@prepline/domain';
import { useMemo, useState } from 'react';
import { ProcessVehicleCard } from '@/components/jobs/ProcessVehicleCard';
import { SiteFilterChip } from '@/components/jobs/SiteFilterChip';
import { RoleGate } from '@/components/shell/RoleGate';
import { StackScreen } from '@/components/shell/StackScreen';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { CardGrid, EmptyState, SegmentedControl } from '@/components/ui';
import { ProcessGate } from '@/components/workflow/ProcessGate';
import { useJobVehicles } from '@/hooks/jobs/useJobVehicles';
import { boardStrings } from '@/i18n/jobs';
import { QUEUE_STATES, summariseProcess, type QueueState } from '@/lib/jobs/jobBoard';

function ProcessQueue({ process }: { process: Process }) {
  const vehicles = useJobVehicles();
  const { queues } = useMemo(() => summariseProcess(process, vehicles), [process, vehicles]);
  const [state, setState] = useState<QueueState>(QUEUE_STATES.find((value) => queues[value].length > 0) ?? 'active');
  const segments = QUEUE_STATES.map((value) => ({
    value,
    label: `${boardStrings.queues[value]} ${queues[value].length}`,
  }));

  return (
    <StackScreen isWide isScrollable={false} title={process.name} header={<SyncBanner />}>
      <CardGrid
        data={queues[state]}
        renderItem={({ item }) => <ProcessVehicleCard vehicle={item} processId={process.id} />}
        keyExtractor={({ id }) => id}
        header={
          <>
            <SiteFilterChip />
            <SegmentedControl segments={segments} value={state} onChange={setState} />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="vehicle"
            title={boardStrings.emptyQueueTitles[state]}
            message={boardStrings.emptyQueueMessages[state]}
          />
        }
      />
    </StackScreen>
  );
}

export function ProcessQueueScreen() {
  return (
    <RoleGate minimumRole="manager">
      <ProcessGate>{(process) => <ProcessQueue process={process} />}</ProcessGate>
    </RoleGate>
  );
}
