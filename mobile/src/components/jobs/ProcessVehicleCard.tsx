import { findVehicleProcess, type Job, type Vehicle } from '@prepline/domain';
import { Fragment, memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Card, Column, Divider, Row } from '@/components/ui';
import { HoldBadge } from '@/components/vehicles/HoldBadge';
import { VehicleLink } from '@/components/vehicles/VehicleLink';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useWorkspaceState';
import { boardStrings } from '@/i18n/jobs';
import { listOpenProcessJobs } from '@/lib/jobs/jobBoard';
import { sortVehicleJobs } from '@/lib/jobs/jobLists';
import { describeProcessWait } from '@/lib/jobs/jobText';
import { listWorkingUids } from '@/lib/jobs/jobTimers';
import { getMemberName } from '@/lib/settingNames';
import { formatAge } from '@/lib/time';
import { JobRow } from './JobRow';

/** One vehicle with its open jobs in one process. */
export const ProcessVehicleCard = memo(function ProcessVehicleCard({
  vehicle,
  processId,
}: {
  vehicle: Vehicle;
  processId: string;
}) {
  const now = useNow();
  const settings = useSettings();
  const assignment = findVehicleProcess(vehicle, processId);
  const jobs = sortVehicleJobs(listOpenProcessJobs(vehicle, processId), settings);

  function formatMemberNames(job: Job): string {
    const workingUids = listWorkingUids(vehicle, job);
    const uids = workingUids.length === 0 && job.assigneeUid ? [job.assigneeUid] : workingUids;
    return uids.map((uid) => getMemberName(settings, uid)).join(', ');
  }

  return (
    <Card style={styles.card}>
      <Column gap="none" style={styles.heading}>
        <VehicleLink vehicle={vehicle} />
        <Row gap="xs" isWrapping>
          {assignment?.state === 'active' && assignment.startedAt ? (
            <Badge icon="clock" label={boardStrings.formatTimeInProcess(formatAge(assignment.startedAt, now))} />
          ) : (
            <Badge icon="waiting" label={describeProcessWait(vehicle, settings)} />
          )}
          <HoldBadge vehicle={vehicle} />
        </Row>
      </Column>
      {jobs.map((job) => (
        <Fragment key={job.id}>
          <Divider />
          <JobRow vehicle={vehicle} job={job} detail={formatMemberNames(job)} />
        </Fragment>
      ))}
      {jobs.length === 0 && (
        <AppText variant="caption" tone="secondary" style={styles.emptyMessage}>
          {boardStrings.noOpenJobs}
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingVertical: 2 },
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  emptyMessage: { paddingBottom: SPACING.md },
});
