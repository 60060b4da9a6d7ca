import { useRecyclingState } from '@shopify/flash-list';
import { isJobApproved, sumEstimates, type Job, type Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { Fragment, memo } from 'react';
import { AppText, Button, Card, ChoiceRow, Column, Divider, ListRow, Row } from '@/components/ui';
import { VehicleLink } from '@/components/vehicles/VehicleLink';
import { useApprovalActions } from '@/hooks/useApprovalActions';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useWorkspaceState';
import { approvalStrings } from '@/i18n/jobs';
import { isAwaitingApproval, sortVehicleJobs } from '@/lib/jobLists';
import { formatEstimateTotal, formatJobEstimate, getJobPath } from '@/lib/jobText';
import { getProcessName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { formatAge } from '@/lib/time';
import { toggleItem } from '@/lib/toggleItem';

/** `isInert` is set while cards shift after a decision, so that a double tap cannot approve the next car. */
export const ApprovalCard = memo(function ApprovalCard({ vehicle, isInert }: { vehicle: Vehicle; isInert: boolean }) {
  const now = useNow();
  const settings = useSettings();
  const [excludedIds, setExcludedIds] = useRecyclingState<string[]>([], [vehicle.id]);
  const jobs = sortVehicleJobs(vehicle.jobs.filter(isAwaitingApproval), settings);
  const hasChoice = jobs.length > 1;
  const selectedJobs = hasChoice ? jobs.filter((job) => !excludedIds.includes(job.id)) : jobs;
  const approvedJobs = vehicle.jobs.filter(isJobApproved);
  const { approveJobs, askRejectReason } = useApprovalActions(selectedJobs);
  const isDisabled = selectedJobs.length === 0;
  const approveLabel =
    hasChoice && !isDisabled
      ? approvalStrings.formatApproveSelection(selectedJobs.length, formatEstimateTotal(selectedJobs))
      : approvalStrings.approve;

  function renderJob(job: Job) {
    const subtitle = joinDetails(
      getProcessName(settings, job.processId),
      job.requestedAt && approvalStrings.formatWaiting(formatAge(job.requestedAt, now)),
    );
    const content = { title: job.title, subtitle, value: formatJobEstimate(job) };
    if (!hasChoice) return <ListRow {...content} onPress={() => router.navigate(getJobPath(job))} />;
    return (
      <ChoiceRow
        {...content}
        kind="checkbox"
        isSelected={selectedJobs.includes(job)}
        onPress={() => setExcludedIds(toggleItem(excludedIds, job.id))}
      />
    );
  }

  return (
    <Card>
      <Column gap="none">
        <VehicleLink vehicle={vehicle} />
        {jobs.map((job, index) => (
          <Fragment key={job.id}>
            {index > 0 && <Divider />}
            {renderJob(job)}
          </Fragment>
        ))}
        {sumEstimates(approvedJobs).totalPence > 0 && (
          <AppText variant="caption" tone="secondary">
            {approvalStrings.formatAlreadyApproved(formatEstimateTotal(approvedJobs))}
          </AppText>
        )}
      </Column>
      <Row isWrapping>
        <Button
          isFlexible
          size="standard"
          variant="secondary"
          label={approvalStrings.reject}
          isDisabled={isDisabled}
          onPress={askRejectReason}
        />
        <Button
          isFlexible
          size="standard"
          icon="check"
          label={approveLabel}
          isDisabled={isDisabled}
          isInert={isInert}
          onPress={approveJobs}
        />
      </Row>
    </Card>
  );
});
