import {
  actions,
  deriveId,
  isJobOpen,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  routeRepair,
  type Action,
  type DefaultRepairType,
  type Job,
  type Vehicle,
} from '@prepline/domain';
import { advisoryStrings } from '@/i18n/vehicles';

/** A trailing reference to the MOT inspection manual, such as "(1.1.14 (a) (ii))". */
const MANUAL_REFERENCE = / \(\d+\.[\w.]+( ?\(\w+\))*\)$/;

// Advisories are mostly worn parts, so they follow that repair type's routing rule.
const ADVISORY_REPAIR_TYPE: DefaultRepairType = 'part replacement';

/** The derived id stops two phones from adding the same advisory twice. */
function getAdvisoryJobId(vehicleId: string, advisory: string): string {
  return deriveId(vehicleId, `advisories/${advisory}`);
}

export function formatAdvisory(advisory: string): string {
  return advisory.replace(MANUAL_REFERENCE, '');
}

export function findAdvisoryJob(vehicle: Vehicle, advisory: string): Job | undefined {
  const jobId = getAdvisoryJobId(vehicle.id, advisory);
  return vehicle.jobs.find((job) => job.id === jobId);
}

/** The open jobs whose advisory is no longer on the vehicle's record, as after a corrected registration. */
export function listObsoleteAdvisoryJobs(vehicle: Vehicle): Job[] {
  const currentJobIds = vehicle.advisories.map((advisory) => getAdvisoryJobId(vehicle.id, advisory));
  return vehicle.jobs.filter(
    (job) => isJobOpen(job) && job.note?.startsWith(advisoryStrings.jobNotePrefix) && !currentJobIds.includes(job.id),
  );
}

/** Adds a planned, unpriced job. */
export function addAdvisoryJob(vehicleId: string, advisory: string): Action {
  return (context) =>
    actions.addJob(vehicleId, getAdvisoryJobId(vehicleId, advisory), {
      processId: routeRepair(context.state.settings, ADVISORY_REPAIR_TYPE).process.id,
      title: formatAdvisory(advisory).slice(0, MAX_NAME_LENGTH),
      note: `${advisoryStrings.jobNotePrefix}${advisory}`.slice(0, MAX_NOTE_LENGTH),
    })(context);
}
