import { isJobApproved, isJobCommitted, isJobOpen, type Job } from '@prepline/domain';
import { DetailRow, ListGroup, ListRow } from '@/components/ui';
import { useIsReadOnly } from '@/hooks/useNow';
import { useIsManager, useSettings } from '@/hooks/useWorkspaceState';
import { actualCostStrings, jobStrings } from '@/i18n/jobs';
import { describeCostVariance, formatJobEstimate } from '@/lib/jobs/jobText';
import { formatPence } from '@/lib/money';
import { getMemberName } from '@/lib/settingNames';
import { formatMinutes } from '@/lib/time';
import { openSheet } from '@/stores/sheetStore';
import { ActualCostSheet } from './ActualCostSheet';
import { AssignJobSheet } from './AssignJobSheet';
import { EditJobSheet } from './EditJobSheet';
import { JobFactRow } from './JobFactRow';

export function JobFacts({ job }: { job: Job }) {
  const settings = useSettings();
  const isReadOnly = useIsReadOnly();
  const canManage = useIsManager() && !isReadOnly;
  const canRecordCost = canManage && isJobCommitted(job);
  const assigneeName = job.assigneeUid && getMemberName(settings, job.assigneeUid);
  const wasApprovalRequired = job.state === 'requested' || job.decidedBy !== null;
  const canEdit = canManage && isJobOpen(job);
  const costVariance = describeCostVariance(job);
  const editJob = canEdit ? () => openSheet(<EditJobSheet job={job} />) : undefined;
  const editAssignee = canEdit ? () => openSheet(<AssignJobSheet job={job} />) : undefined;
  const editCost = canRecordCost ? () => openSheet(<ActualCostSheet job={job} />) : undefined;

  return (
    <ListGroup>
      <JobFactRow label={jobStrings.estimate} value={formatJobEstimate(job)} onEdit={editJob} />
      {job.actualPence !== null && (
        <JobFactRow label={actualCostStrings.title} value={formatPence(job.actualPence)} onEdit={editCost} />
      )}
      {costVariance && <DetailRow label={actualCostStrings.difference} value={costVariance} />}
      {job.labourMinutes > 0 && (
        <JobFactRow label={jobStrings.labourTime} value={formatMinutes(job.labourMinutes)} onEdit={editJob} />
      )}
      {(canEdit || assigneeName) && (
        <JobFactRow label={jobStrings.assignee} value={assigneeName ?? jobStrings.nobody} onEdit={editAssignee} />
      )}
      {wasApprovalRequired && job.requestedBy && (
        <DetailRow label={jobStrings.requestedBy} value={getMemberName(settings, job.requestedBy)} />
      )}
      {job.decidedBy && isJobApproved(job) && (
        <DetailRow label={jobStrings.approvedBy} value={getMemberName(settings, job.decidedBy)} />
      )}
      {job.completedBy && <DetailRow label={jobStrings.completedBy} value={getMemberName(settings, job.completedBy)} />}
      {canRecordCost && job.actualPence === null && (
        <ListRow icon="money" tone="action" title={actualCostStrings.record} onPress={editCost} />
      )}
    </ListGroup>
  );
}
