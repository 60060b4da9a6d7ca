import { useMemo } from 'react';
import { ApprovalCard } from '@/components/jobs/ApprovalCard';
import { CardShiftContext } from '@/components/jobs/CardButton';
import { RoleGate } from '@/components/shell/RoleGate';
import { TabScreen } from '@/components/shell/TabScreen';
import { CardList, EmptyState } from '@/components/ui';
import { useRepeatGuard } from '@/hooks/useRepeatGuard';
import { useIndexedVehicles } from '@/hooks/vehicles/useVehicleIndex';
import { approvalStrings } from '@/i18n/jobs';
import { isAwaitingApproval } from '@/lib/jobs/jobLists';
import { formatEstimateTotal } from '@/lib/jobs/jobText';

function Approvals() {
  const entries = useIndexedVehicles();
  const vehicles = useMemo(
    () => entries.map((entry) => entry.vehicle).filter((vehicle) => vehicle.jobs.some(isAwaitingApproval)),
    [entries],
  );
  const jobs = useMemo(() => vehicles.flatMap((vehicle) => vehicle.jobs.filter(isAwaitingApproval)), [vehicles]);
  const isInert = useRepeatGuard(String(jobs.length));

  return (
    <TabScreen
      isScrollable={false}
      title={approvalStrings.title}
      overline={approvalStrings.formatSummary(jobs.length, formatEstimateTotal(jobs))}
    >
      <CardShiftContext value={isInert}>
        <CardList
          data={vehicles}
          renderItem={({ item }) => <ApprovalCard vehicle={item} />}
          keyExtractor={(vehicle) => vehicle.id}
          ListEmptyComponent={
            <EmptyState
              icon="approvals"
              tone="success"
              title={approvalStrings.emptyTitle}
              message={approvalStrings.emptyMessage}
            />
          }
        />
      </CardShiftContext>
    </TabScreen>
  );
}

export function ApprovalsScreen() {
  return (
    <RoleGate minimumRole="manager">
      <Approvals />
    </RoleGate>
  );
}
