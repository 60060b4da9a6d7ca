import { randomUUID } from 'node:crypto';
import {
  actions,
  combineActions,
  findOpenClockEntry,
  findStartBlocker,
  isJobOpen,
  listAvailableProcesses,
} from '@prepline/domain';

const REGISTRATIONS = ['AB12CDE', 'YK71RTO', 'LM22HWP', 'WR68NDA', 'PE20XUL'];

/** What a step can act on. Records are sorted by content, because their ids differ between runs. */
export function selectTargets(view, uid, choice) {
  const pick = (items) => items[choice % items.length];
  const member = view.settings.members.find((candidate) => candidate.uid === uid);
  const vehicles = [...view.vehicles.values()].sort((first, second) =>
    first.registration.localeCompare(second.registration),
  );
  const jobs = vehicles.flatMap((vehicle) =>
    vehicle.jobs.toSorted((first, second) =>
      (first.createdAt + first.title).localeCompare(second.createdAt + second.title),
    ),
  );
  return {
    pick,
    choice,
    siteId: view.settings.sites[0].id,
    registration: pick(REGISTRATIONS),
    vehicle: pick(vehicles),
    process: pick(listAvailableProcesses(view.settings)),
    shift: findOpenClockEntry(view.clockEntries.values(), uid),
    worker: view.settings.members.find((candidate) => candidate.role !== 'admin'),
    pickJob: (isCandidate) => pick(jobs.filter(isCandidate)),
    isStartable: (job) =>
      isJobOpen(job) && !findStartBlocker(member, view.settings, view.vehicles.get(job.vehicleId), job),
  };
}

const createJobStep = (state, buildAction) => (targets) => {
  const job = targets.pickJob((candidate) => (state ? candidate.state === state : isJobOpen(candidate)));
  return job && buildAction(job, targets);
};

/** Each returns an action, or nothing when the phone holds no suitable record. */
export const ACTION_BUILDERS = {
  checkIn: ({ registration, siteId }) => actions.checkInVehicle(randomUUID(), { registration, siteId }),
  editVehicle: ({ vehicle, choice }) =>
    vehicle && actions.updateVehicle(vehicle.id, { [choice % 2 ? 'stockNo' : 'keyTag']: String(choice) }),
  assignProcess: ({ vehicle, process, pick }) =>
    vehicle && actions.assignProcesses(vehicle.id, [process.id], pick(['active', 'pending'])),
  unassignProcess: ({ vehicle, process }) => vehicle && actions.unassignProcess(vehicle.id, process.id),
  addJob: ({ vehicle, process, pick }) =>
    vehicle &&
    actions.addJob(vehicle.id, randomUUID(), {
      processId: process.id,
      title: 'Extra job',
      state: pick(['planned', 'requested']),
    }),
  markComplete: ({ vehicle }) => vehicle && actions.markVehicleComplete(vehicle.id, 'Sold as seen'),
  archive: ({ vehicle }) => vehicle && actions.archiveVehicle(vehicle.id),
  park: ({ vehicle, choice }) => vehicle && actions.recordParking(vehicle.id, { bayNote: `Bay ${choice}` }),
  request: createJobStep('planned', actions.requestJob),
  approve: createJobStep('requested', actions.approveJob),
  reject: createJobStep('requested', (job) => actions.rejectJob(job, 'Too expensive')),
  reopen: createJobStep('rejected', actions.reopenJob),
  complete: createJobStep('in_progress', (job, { pick }) => actions.completeJob(job, pick(['pass', 'fail']))),
  undo: createJobStep('completed', actions.undoCompletion),
  cancel: createJobStep(null, actions.cancelJob),
  move: createJobStep(null, (job, { process }) => actions.editJob(job, { processId: process.id })),
  start({ pickJob, isStartable, shift, siteId }) {
    const job = pickJob(isStartable);
    return job && (shift ? actions.startJob(job) : combineActions(actions.clockIn(siteId), actions.startJob(job)));
  },
  pause: () => actions.pauseTimer(),
  toggleClock: ({ shift, siteId }) => (shift ? actions.clockOut(shift.id) : actions.clockIn(siteId)),
  changeScope: ({ worker, process }) =>
    actions.updateMember(worker.uid, {
      processIds: worker.processIds.includes(process.id)
        ? worker.processIds.filter((id) => id !== process.id)
        : [...worker.processIds, process.id],
    }),
  changeRole: ({ worker }) =>
    actions.updateMember(worker.uid, { role: worker.role === 'manager' ? 'process_user' : 'manager' }),
};
