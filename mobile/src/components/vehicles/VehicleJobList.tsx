import type { Job, Vehicle } from '@prepline/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { JobRow } from '@/components/jobs/JobRow';
import { AppText, Button, Icon, ListGroup, Row, Touchable } from '@/components/ui';
import { SPACING, TARGET_SIZE } from '@/constants/theme';
import { useVehiclePermissions } from '@/hooks/vehicles/useVehiclePermissions';
import { useSettings } from '@/hooks/useWorkspaceState';
import { jobStrings } from '@/i18n/jobs';
import { vehicleDetailStrings as strings } from '@/i18n/vehicles';
import { sortVehicleJobs } from '@/lib/jobs/jobLists';
import { joinDetails } from '@/lib/text';

/** A rejected job is not collapsible, because someone may still need to reopen it. */
function isCollapsible(job: Job): boolean {
  return job.state === 'completed' || job.cancelledAt !== null;
}

function describeCollapsibleJobs(jobs: readonly Job[]): string {
  const cancelledCount = jobs.filter((job) => job.cancelledAt !== null).length;
  const completedCount = jobs.length - cancelledCount;
  return joinDetails(
    completedCount > 0 && strings.formatCompletedCount(completedCount),
    cancelledCount > 0 && strings.formatCancelledCount(cancelledCount),
  );
}

export function VehicleJobList({ vehicle, onAddJob }: { vehicle: Vehicle; onAddJob: () => void }) {
  const { canWrite } = useVehiclePermissions(vehicle);
  const jobs = sortVehicleJobs(vehicle.jobs, useSettings());
  const currentJobs = jobs.filter((job) => !isCollapsible(job));
  const collapsibleJobs = jobs.filter(isCollapsible);
  const [expansionOverride, setExpansionOverride] = useState<boolean>();
  const isExpanded = expansionOverride ?? currentJobs.length === 0;
  const renderJob = (job: Job) => <JobRow key={job.id} vehicle={vehicle} job={job} />;

  return (
    <ListGroup>
      {currentJobs.map(renderJob)}
      {(canWrite || collapsibleJobs.length > 0 || jobs.length === 0) && (
        <Row justify="flex-end" style={styles.summaryRow}>
          {jobs.length === 0 && (
            <AppText tone="secondary" isFlexible>
              {strings.noJobs}
            </AppText>
          )}
          {collapsibleJobs.length > 0 && (
            <Touchable
              aria-expanded={isExpanded}
              onPress={() => setExpansionOverride(!isExpanded)}
              style={styles.toggle}
            >
              <AppText tone="secondary">{describeCollapsibleJobs(collapsibleJobs)}</AppText>
              <Icon name={isExpanded ? 'collapse' : 'expand'} size={16} tone="secondary" />
            </Touchable>
          )}
          {canWrite && <Button variant="text" label={jobStrings.add} onPress={onAddJob} />}
        </Row>
      )}
      {isExpanded && collapsibleJobs.map(renderJob)}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  summaryRow: { minHeight: TARGET_SIZE.standard },
  toggle: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: TARGET_SIZE.standard },
});
