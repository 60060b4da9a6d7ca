import {
  actions,
  addMs,
  findOpenClockEntry,
  findOpenHold,
  findOpenTimer,
  findStartBlocker,
  findVehicleProcess,
  getElapsedMs,
  isJobOpen,
  sumWorkedMs,
  type Job,
  type Member,
  type Vehicle,
} from '@prepline/domain';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { DEMO_ACCOUNTS } from './accounts';
import { appraiseVehicle, checkInRandomVehicle, createParkingAction } from './arrivals';
import type { Simulator } from './createSimulator';

const TICK_MS = 11 * millisecondsInMinute;
const ARRIVAL_INTERVAL_MS = 10 * TICK_MS;

interface Shift {
  start: string;
  end: string;
  /** How long a car waits in a process before anyone picks it up. */
  queueHours: number;
  /** Leaves everyone clocked in, with their timers running and approvals waiting. */
  isOngoing?: boolean;
}

function simulateManagerActions(
  { getRandom, getUid, performActions }: Simulator,
  vehicle: Vehicle,
  shift: Shift,
  now: string,
): void {
  const uid = getUid(DEMO_ACCOUNTS.manager.email);
  const hold = findOpenHold(vehicle);
  const requestedJobs = vehicle.jobs.filter(
    (job) => job.state === 'requested' && getElapsedMs(job.updatedAt, now) > 20 * millisecondsInHour,
  );

  if (!shift.isOngoing && requestedJobs.length > 0 && getRandom() < 0.15) {
    performActions(
      uid,
      now,
      ...requestedJobs.map((job) =>
        getRandom() < 0.07 ? actions.rejectJob(job, 'Too expensive') : actions.approveJob(job),
      ),
    );
  } else if (hold && getElapsedMs(hold.startedAt, now) > 1.5 * millisecondsInDay) {
    performActions(uid, now, actions.releaseHold(vehicle.id, hold.id));
  } else if (!hold && vehicle.status === 'in_prep' && getRandom() < 0.0005) {
    performActions(uid, now, actions.startHold(vehicle.id, { reason: 'parts', note: 'Parts on order' }));
  } else if (vehicle.status === 'ready' && getElapsedMs(vehicle.updatedAt, now) > 4 * millisecondsInDay) {
    performActions(uid, now, actions.archiveVehicle(vehicle.id));
  } else {
    const idleAssignments = vehicle.processes.filter(
      ({ state, processId }) =>
        state === 'active' && !vehicle.jobs.some((job) => job.processId === processId && isJobOpen(job)),
    );
    performActions(uid, now, ...idleAssignments.map(({ processId }) => actions.markProcessDone(vehicle.id, processId)));
  }
}

function finishJob(simulator: Simulator, member: Member, job: Job, now: string): void {
  const { getRandom, getRandomInteger, getUid, performActions } = simulator;
  performActions(
    member.uid,
    now,
    actions.completeJob(job, getRandom() < 0.12 ? 'fail' : 'pass'),
    createParkingAction(simulator, job.vehicleId),
  );
  const managerUid = getUid(DEMO_ACCOUNTS.manager.email);
  // No worker runs during the simulation, so the look-up that a passed test requests is settled here.
  if (job.asksTestResult)
    performActions(managerUid, now, actions.updateVehicle(job.vehicleId, { lookupPending: false }));
  if (job.templateId === null && getRandom() < 0.7) {
    performActions(
      managerUid,
      now,
      actions.editJob(job, { actualPence: Math.round((job.estimatePence * getRandomInteger(88, 122)) / 10_000) * 100 }),
    );
  }
}

function simulateMemberWork(simulator: Simulator, member: Member, shift: Shift, now: string): void {
  const vehicles = simulator.listActiveVehicles();
  const timer = findOpenTimer(vehicles, member.uid);
  if (timer) {
    const job = timer.vehicle.jobs.find(({ id }) => id === timer.entry.jobId)!;
    const workedMinutes =
      sumWorkedMs(
        timer.vehicle.timeEntries.filter((entry) => entry.jobId === job.id),
        now,
      ) / millisecondsInMinute;
    if (workedMinutes >= job.labourMinutes * (0.7 + simulator.getRandom() * 0.6))
      finishJob(simulator, member, job, now);
    return;
  }

  const isAvailable = (vehicle: Vehicle, job: Job) =>
    isJobOpen(job) &&
    (job.assigneeUid ?? member.uid) === member.uid &&
    !findStartBlocker(member, simulator.getState().settings, vehicle, job) &&
    getElapsedMs(findVehicleProcess(vehicle, job.processId)?.startedAt ?? now, now) >
      shift.queueHours * millisecondsInHour;
  const [nextJob] = vehicles
    .filter((vehicle) => !findOpenHold(vehicle))
    .flatMap((vehicle) => vehicle.jobs.filter((job) => isAvailable(vehicle, job)));
  if (nextJob) simulator.performActions(member.uid, now, actions.startJob(nextJob));
}

export function simulateShift(simulator: Simulator, shift: Shift): void {
  const { getRandomInteger, getState, performActions } = simulator;
  const { members, sites } = getState().settings;
  const staff = members.filter((member) => member.role !== 'admin');
  const getJitterMs = () => getRandomInteger(0, 12) * millisecondsInMinute;

  staff.forEach(({ uid }, index) =>
    performActions(uid, addMs(shift.start, -getJitterMs()), actions.clockIn(sites[index < 4 ? 0 : 1]!.id)),
  );
  for (let now = shift.start; now < shift.end; now = addMs(now, TICK_MS)) {
    if (getElapsedMs(shift.start, now) % ARRIVAL_INTERVAL_MS === 0)
      appraiseVehicle(simulator, checkInRandomVehicle(simulator, now), now);
    for (const vehicle of simulator.listActiveVehicles()) simulateManagerActions(simulator, vehicle, shift, now);
    for (const member of staff.filter(({ role }) => role === 'process_user'))
      simulateMemberWork(simulator, member, shift, now);
  }
  if (shift.isOngoing) return;
  for (const { uid } of staff) {
    performActions(
      uid,
      addMs(shift.end, getJitterMs()),
      actions.clockOut(findOpenClockEntry(getState().clockEntries.values(), uid)!.id),
    );
  }
}
