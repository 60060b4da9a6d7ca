import type { Vehicle } from '@prepline/domain';
import { useRecyclingState } from '@shopify/flash-list';
import { Fragment, memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Divider, Row } from '@/components/ui';
import { VehicleLink } from '@/components/vehicles/VehicleLink';
import { SPACING } from '@/constants/theme';
import { useApprovalActions } from '@/hooks/jobs/useApprovalActions';
import { useIsReadOnly } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useWorkspaceState';
import { approvalStrings } from '@/i18n/jobs';
import { isAwaitingApproval, sortVehicleJobs } from '@/lib/jobs/jobLists';
import { formatEstimateTotal } from '@/lib/jobs/jobText';
import { toggleItem } from '@/lib/toggleItem';
import { ApprovalJobRow } from './ApprovalJobRow';
import { BudgetForecast } from './BudgetForecast';
import { CardButton } from './CardButton';
import { VehicleCheckBanners } from './VehicleCheckBanners';

export const ApprovalCard = memo(function ApprovalCard({ vehicle }: { vehicle: Vehicle }) {
  const isReadOnly = useIsReadOnly();
  const [excludedIds, setExcludedIds] = useRecyclingState<string[]>([], [vehicle.id]);
  const jobs = sortVehicleJobs(vehicle.jobs.filter(isAwaitingApproval), useSettings());
  const hasChoice = jobs.length > 1 && !isReadOnly;
  const selectedJobs = hasChoice ? jobs.filter((job) => !excludedIds.includes(job.id)) : jobs;
  const { approveJobs, openRejectSheet } = useApprovalActions(selectedJobs);
  const isDisabled = selectedJobs.length === 0;
  const buttonProps = { isFlexible: true, size: 'standard', isDisabled } as const;
  const showsCount = hasChoice && !isDisabled;
  const rejectLabel = showsCount ? approvalStrings.formatRejectSelection(selectedJobs.length) : approvalStrings.reject;
  const approveLabel = showsCount
    ? approvalStrings.formatApproveSelection(selectedJobs.length, formatEstimateTotal(selectedJobs))
    : approvalStrings.approve;

  return (
    <Card style={styles.card}>
      <Column gap="none" style={styles.jobs}>
        <VehicleLink vehicle={vehicle} />
        {jobs.map((job, index) => (
          <Fragment key={job.id}>
            {index > 0 && <Divider />}
            <ApprovalJobRow
              vehicle={vehicle}
              job={job}
              isSelected={selectedJobs.includes(job)}
              onToggle={hasChoice ? () => setExcludedIds(toggleItem(excludedIds, job.id)) : undefined}
            />
          </Fragment>
        ))}
        {jobs.length > 0 && <BudgetForecast vehicle={vehicle} selectedJobs={selectedJobs} />}
      </Column>
      {jobs.length > 0 && !isReadOnly && (
        <Row isWrapping>
          <CardButton {...buttonProps} variant="secondary" label={rejectLabel} onPress={openRejectSheet} />
          <CardButton
            {...buttonProps}
            icon={hasChoice ? undefined : 'check'}
            label={approveLabel}
            onPress={approveJobs}
          />
        </Row>
      )}
      <VehicleCheckBanners vehicle={vehicle} />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { flexGrow: 1, paddingTop: SPACING.sm }, jobs: { flexGrow: 1 } });
