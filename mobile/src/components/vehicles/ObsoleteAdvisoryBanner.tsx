import { actions, combineActions, type Job, type Vehicle } from '@prepline/domain';
import { AppText, Banner, Button, Sheet } from '@/components/ui';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useVehiclePermissions } from '@/hooks/vehicles/useVehiclePermissions';
import { advisoryStrings as strings } from '@/i18n/vehicles';
import { listObsoleteAdvisoryJobs } from '@/lib/vehicles/vehicleAdvisories';
import { closeSheet, openSheet } from '@/stores/sheetStore';
import { JobTitleList } from './JobTitleList';

function ObsoleteJobsSheet({ jobs }: { jobs: readonly Job[] }) {
  const submitAction = useSubmitAction();

  function cancelJobs(): void {
    closeSheet();
    void submitAction(combineActions(...jobs.map(actions.cancelJob)));
  }

  return (
    <Sheet
      title={strings.formatObsoleteJobs(jobs.length)}
      footer={<Button variant="danger" label={strings.formatCancelJobs(jobs.length)} onPress={cancelJobs} />}
    >
      <AppText tone="secondary">{strings.obsoleteJobsDetail}</AppText>
      <JobTitleList jobs={jobs} />
    </Sheet>
  );
}

export function ObsoleteAdvisoryBanner({ vehicle }: { vehicle: Vehicle }) {
  const { canManage } = useVehiclePermissions(vehicle);
  const jobs = listObsoleteAdvisoryJobs(vehicle);
  if (jobs.length === 0) return null;
  return (
    <Banner
      tone="warning"
      message={strings.formatObsoleteJobs(jobs.length)}
      detail={strings.obsoleteJobsDetail}
      onPress={canManage ? () => openSheet(<ObsoleteJobsSheet jobs={jobs} />) : undefined}
    />
  );
}
