import { ApprovalCard } from '@/components/jobs/ApprovalCard';
import { CardShiftContext } from '@/components/jobs/CardButton';
import { RoleGate } from '@/components/shell/RoleGate';
import { TabScreen } from '@/components/shell/TabScreen';
import { CardGrid, EmptyState } from '@/components/ui';
import { useApprovalQueue } from '@/hooks/jobs/useApprovalQueue';
import { useRepeatGuard } from '@/hooks/useRepeatGuard';
import { approvalStrings } from '@/i18n/jobs';
import { formatEstimateTotal } from '@/lib/jobs/jobText';

function Approvals() {
  const { vehicles, jobs } = useApprovalQueue();
  const isInert = useRepeatGuard(`${jobs.length}/${vehicles.length}`);
  const summary =
    jobs.length > 0
      ? approvalStrings.formatSummary(jobs.length, formatEstimateTotal(jobs))
      : approvalStrings.formatCarsToCheck(vehicles.length);

  return (
    <TabScreen isWide isScrollable={false} title={approvalStrings.title} overline={summary}>
      <CardShiftContext value={isInert}>
        <CardGrid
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
