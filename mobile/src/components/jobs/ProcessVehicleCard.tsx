import { findVehicleProcess, type Job, type Vehicle } from '@prepline/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Column, ListGroup, Row } from '@/components/ui';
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
    <ListGroup>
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
        <JobRow key={job.id} vehicle={vehicle} job={job} detail={formatMemberNames(job)} />
      ))}
      {jobs.length === 0 && (
        <AppText variant="caption" tone="secondary" style={styles.emptyMessage}>
          {boardStrings.noOpenJobs}
        </AppText>
      )}
    </ListGroup>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  emptyMessage: { paddingVertical: SPACING.md },
});
