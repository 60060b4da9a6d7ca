import { isOpenRetest } from '@prepline/domain';
import { ListGroup, ListRow } from '@/components/ui';
import { testResultStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobs/jobLists';
import { listOpenRepairs } from '@/lib/jobs/retests';
import { openSheet } from '@/stores/sheetStore';
import { AddJobSheet } from './AddJobSheet';
import { JobRow } from './JobRow';

/** The repairs that an open retest waits for. */
export function RepairList({ vehicle, job, isEditable }: VehicleJob & { isEditable: boolean }) {
  if (!isOpenRetest(vehicle, job)) return null;
  return (
    <ListGroup title={testResultStrings.repairs}>
      {listOpenRepairs(vehicle, job).map((repair) => (
        <JobRow key={repair.id} vehicle={vehicle} job={repair} />
      ))}
      {isEditable && (
        <ListRow
          icon="add"
          tone="action"
          title={testResultStrings.addRepair}
          onPress={() => openSheet(<AddJobSheet vehicleId={vehicle.id} title={testResultStrings.addRepair} />)}
        />
      )}
    </ListGroup>
  );
}
