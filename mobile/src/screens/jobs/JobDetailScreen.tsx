import { canChangeJobsIn, findProcess, isManager } from '@prepline/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { JobDamageSection } from '@/components/damage/JobDamageSection';
import { JobFacts } from '@/components/jobs/JobFacts';
import { JobMenuSheet } from '@/components/jobs/JobMenuSheet';
import { JobNotes } from '@/components/jobs/JobNotes';
import { JobStateBadge } from '@/components/jobs/JobStateBadge';
import { LinkedJobs } from '@/components/jobs/LinkedJobs';
import { RepairList } from '@/components/jobs/RepairList';
import { RoutingReviewCard } from '@/components/jobs/RoutingReviewCard';
import { TimeEntryList } from '@/components/jobs/TimeEntryList';
import { ParkingLink } from '@/components/parking/ParkingLink';
import { StackScreen } from '@/components/shell/StackScreen';
import { UnavailableScreen } from '@/components/shell/UnavailableScreen';
import { VehicleGate } from '@/components/shell/VehicleGate';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { AppText, Button, Card, ColourBadge, IconButton, Row } from '@/components/ui';
import { HoldBadge } from '@/components/vehicles/HoldBadge';
import { VehicleLink } from '@/components/vehicles/VehicleLink';
import { SPACING } from '@/constants/theme';
import { useJobControls } from '@/hooks/jobs/useJobControls';
import { useIsReadOnly } from '@/hooks/useNow';
import { usePullToRefresh } from '@/hooks/sync/usePullToRefresh';
import { useMember, useSettings } from '@/hooks/useWorkspaceState';
import { commonStrings } from '@/i18n/common';
import { damageStrings } from '@/i18n/damage';
import { jobStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobs/jobLists';
import { openSheet } from '@/stores/sheetStore';

function JobDetail({ vehicle, job }: VehicleJob) {
  const member = useMember();
  const isReadOnly = useIsReadOnly();
  const refresh = usePullToRefresh();
  const controls = useJobControls({ vehicle, job });
  const process = findProcess(useSettings(), job.processId);
  const isEditable = canChangeJobsIn(member, job.processId) && !isReadOnly;
  const menuButton = (
    <IconButton icon="more" label={commonStrings.moreActions} onPress={() => openSheet(<JobMenuSheet job={job} />)} />
  );

  return (
    <StackScreen
      title={jobStrings.detailTitle}
      trailing={isEditable && menuButton}
      header={<SyncBanner />}
      footer={controls}
      refresh={refresh}
    >
      <Card style={styles.vehicleCard}>
        <VehicleLink vehicle={vehicle} />
        <ParkingLink vehicle={vehicle} style={styles.parking} />
      </Card>
      <AppText variant="heading" role="heading">
        {job.title}
      </AppText>
      <Row isWrapping>
        <JobStateBadge showsSeconds vehicle={vehicle} job={job} />
        {process && <ColourBadge label={process.name} colour={process.colour} />}
        <HoldBadge vehicle={vehicle} />
      </Row>
      <RoutingReviewCard job={job} />
      <JobNotes vehicle={vehicle} job={job} />
      <JobFacts job={job} />
      <RepairList vehicle={vehicle} job={job} isEditable={isEditable} />
      <JobDamageSection vehicle={vehicle} job={job} />
      <LinkedJobs vehicle={vehicle} job={job} />
      <TimeEntryList vehicle={vehicle} job={job} />
      {!isReadOnly && (
        <Button
          variant="secondary"
          size="standard"
          icon="camera"
          label={isManager(member) ? damageStrings.add : damageStrings.report}
          onPress={() => router.navigate(`/vehicles/${vehicle.id}/damage/new`)}
        />
      )}
    </StackScreen>
  );
}

export function JobDetailScreen() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return (
    <VehicleGate>
      {(vehicle) => {
        const job = vehicle.jobs.find(({ id }) => id === jobId);
        if (job) return <JobDetail vehicle={vehicle} job={job} />;
        return <UnavailableScreen icon="jobs" title={jobStrings.missingTitle} message={jobStrings.missingMessage} />;
      }}
    </VehicleGate>
  );
}

const styles = StyleSheet.create({
  vehicleCard: { gap: 0, paddingVertical: SPACING.xs },
  parking: { maxWidth: '100%', marginTop: -SPACING.sm },
});
