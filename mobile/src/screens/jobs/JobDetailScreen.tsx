import { canChangeJobsIn, findProcess, isJobApproved } from '@prepline/domain';
import { useLocalSearchParams } from 'expo-router';
import { JobMenuSheet } from '@/components/jobs/JobMenuSheet';
import { JobStateBadge } from '@/components/jobs/JobStateBadge';
import { TimeEntryList } from '@/components/jobs/TimeEntryList';
import { StackScreen } from '@/components/shell/StackScreen';
import { UnavailableScreen } from '@/components/shell/UnavailableScreen';
import { VehicleGate } from '@/components/shell/VehicleGate';
import { AppText, Banner, ColourBadge, DetailRow, IconButton, ListGroup, Row } from '@/components/ui';
import { VehicleLink } from '@/components/vehicles/VehicleLink';
import { useJobControls } from '@/hooks/useJobControls';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useMember, useSettings } from '@/hooks/useWorkspaceState';
import { commonStrings } from '@/i18n/common';
import { jobStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobLists';
import { formatJobEstimate } from '@/lib/jobText';
import { getMemberName } from '@/lib/settingNames';
import { formatMinutes } from '@/lib/time';
import { openSheet } from '@/stores/sheetStore';

function JobDetail({ vehicle, job }: VehicleJob) {
  const settings = useSettings();
  const refresh = usePullToRefresh();
  const controls = useJobControls({ vehicle, job });
  const process = findProcess(settings, job.processId);
  const isEditable = canChangeJobsIn(useMember(), job.processId);
  const menuButton = (
    <IconButton
      icon="more"
      label={commonStrings.moreActions}
      onPress={() => openSheet(<JobMenuSheet vehicle={vehicle} job={job} />)}
    />
  );

  return (
    <StackScreen title={jobStrings.detailTitle} trailing={isEditable && menuButton} footer={controls} refresh={refresh}>
      <ListGroup>
        <VehicleLink vehicle={vehicle} />
      </ListGroup>
      <AppText variant="heading" role="heading">
        {job.title}
      </AppText>
      <Row isWrapping>
        <JobStateBadge vehicle={vehicle} job={job} />
        {process && <ColourBadge label={process.name} colour={process.colour} />}
      </Row>
      {job.rejectReason && (
        <Banner
          tone="danger"
          message={jobStrings.formatRejection(getMemberName(settings, job.decidedBy))}
          detail={job.rejectReason}
        />
      )}
      {job.note && <AppText selectable>{job.note}</AppText>}
      <ListGroup>
        <DetailRow label={jobStrings.estimate} value={formatJobEstimate(job)} />
        {job.labourMinutes > 0 && <DetailRow label={jobStrings.labourTime} value={formatMinutes(job.labourMinutes)} />}
        <DetailRow
          label={jobStrings.assignee}
          value={job.assigneeUid ? getMemberName(settings, job.assigneeUid) : jobStrings.nobody}
        />
        {job.requestedBy && (
          <DetailRow label={jobStrings.requestedBy} value={getMemberName(settings, job.requestedBy)} />
        )}
        {job.decidedBy && isJobApproved(job) && (
          <DetailRow label={jobStrings.approvedBy} value={getMemberName(settings, job.decidedBy)} />
        )}
        {job.completedBy && (
          <DetailRow label={jobStrings.completedBy} value={getMemberName(settings, job.completedBy)} />
        )}
      </ListGroup>
      <TimeEntryList vehicle={vehicle} job={job} />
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
