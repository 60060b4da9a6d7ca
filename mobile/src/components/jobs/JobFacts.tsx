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

export function JobFacts({ job }: { job: Job }) {
  const settings = useSettings();
  const isReadOnly = useIsReadOnly();
  const canManage = useIsManager() && !isReadOnly;
  const canRecordCost = canManage && isJobCommitted(job);
  const assigneeName = job.assigneeUid && getMemberName(settings, job.assigneeUid);
  const wasApprovalRequired = job.state === 'requested' || job.decidedBy !== null;
  const editCost = canRecordCost ? () => openSheet(<ActualCostSheet job={job} />) : undefined;

  return (
    <ListGroup>
      <DetailRow label={jobStrings.estimate} value={formatJobEstimate(job)} />
      {job.actualPence === null ? (
        canRecordCost && <ListRow icon="money" tone="action" title={actualCostStrings.record} onPress={editCost} />
      ) : (
        <ListRow
          title={actualCostStrings.title}
          subtitle={describeCostVariance(job)}
          value={formatPence(job.actualPence)}
          onPress={editCost}
        />
      )}
      {job.labourMinutes > 0 && <DetailRow label={jobStrings.labourTime} value={formatMinutes(job.labourMinutes)} />}
      {canManage && isJobOpen(job) ? (
        <ListRow
          title={jobStrings.assignee}
          value={assigneeName ?? jobStrings.nobody}
          onPress={() => openSheet(<AssignJobSheet job={job} />)}
        />
      ) : (
        assigneeName && <DetailRow label={jobStrings.assignee} value={assigneeName} />
      )}
      {wasApprovalRequired && job.requestedBy && (
        <DetailRow label={jobStrings.requestedBy} value={getMemberName(settings, job.requestedBy)} />
      )}
      {job.decidedBy && isJobApproved(job) && (
        <DetailRow label={jobStrings.approvedBy} value={getMemberName(settings, job.decidedBy)} />
      )}
      {job.completedBy && <DetailRow label={jobStrings.completedBy} value={getMemberName(settings, job.completedBy)} />}
    </ListGroup>
  );
}
