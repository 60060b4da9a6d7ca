import {
  canChangeJobsIn,
  compareStrings,
  createUrgencyKey,
  findOpenHold,
  findOpenTimer,
  findVehicleProcess,
  getCalendarDate,
  getDayStart,
  getDueDate,
  isJobOpen,
} from '@prepline/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CHUNK_SIZE } from '@/lib/createChunkSplitter';
import { isDamageDraft } from '@/lib/damage/damageItems';
import { createInboxSelector } from '@/lib/inbox/createInboxSelector';
import { listInboxItems } from '@/lib/inbox/inboxItems';
import { listHeldVehicles, summariseProcess } from '@/lib/jobs/jobBoard';
import {
  countRequestedJobs,
  findRunningJob,
  isAwaitingApproval,
  listApprovalQueue,
  sortVehicleJobs,
} from '@/lib/jobs/jobLists';
import { getJobStage, groupJobsByStage } from '@/lib/jobs/jobStages';
import { listStalledProcessIds, listUnrequestedJobs, listVehiclesToCheck } from '@/lib/jobs/unrequestedWork';
import { memoiseLast } from '@/lib/memoise';
import { createVehicleIndex } from '@/lib/vehicles/createVehicleIndex';
import { createScenario } from '../../domain/tests/support/createScenario';
import { applyEdits, editArbitrary, SEED } from './support/randomEdits';

const scenario = createScenario();
for (let index = 0; index < 3 * CHUNK_SIZE; index++) {
  const vehicle = scenario.checkIn({ registration: `CAR${index}`, processes: ['MOT', 'Valet'], mode: 'pending' });
  if (index % 4 === 0) scenario.addJob(vehicle, 'Bodyshop', { state: 'requested' });
  if (index % 4 === 1) scenario.addJob(vehicle, 'Bodyshop');
  scenario.advanceMinutes(45);
}
const { admin, manager } = scenario;
const now = scenario.getNow();
const { timeZone } = scenario.getState().workspace;
const today = getCalendarDate(now, timeZone);

const listIds = (records) => records.map(({ id }) => id);
const listActiveVehicles = (state) => [...state.vehicles.values()].filter(({ status }) => status !== 'archived');

/** Calls `checkState` after each edit of several random sequences. */
function checkEachState(checkState) {
  const property = fc.property(fc.array(editArbitrary, { minLength: 40, maxLength: 40 }), (edits) => {
    let state = scenario.getState();
    for (const edit of edits) {
      ({ state } = applyEdits(state, [edit], { uid: admin.uid, now }));
      checkState(state);
    }
  });
  fc.assert(property, { seed: SEED, numRuns: 10, endOnFailure: true });
}

const getIndex = memoiseLast((targetDays) => createVehicleIndex({ timeZone, targetDays }));
const listEntries = (state) => getIndex(state.workspace.targetDays)(state.vehicles);
const listUrgentVehicles = (state) => listEntries(state).map(({ vehicle }) => vehicle);

it('keeps the vehicle index in urgency order', () => {
  checkEachState((state) => {
    const expectedKeys = listActiveVehicles(state)
      .map((vehicle) => createUrgencyKey(vehicle, getDueDate(vehicle, state.workspace)))
      .sort();

    expect(listEntries(state).map(({ urgencyKey }) => urgencyKey)).toEqual(expectedKeys);
  });
});

it('keeps the inbox equal to that of a new selector', () => {
  const selectEvents = createInboxSelector(manager.uid);
  checkEachState((state) => {
    const source = { ...state, entries: listEntries(state), timeZone, today, now };

    expect(listInboxItems(selectEvents(source), state.settings)).toEqual(
      listInboxItems(createInboxSelector(manager.uid)(source), state.settings),
    );
  });
});

it("keeps a member's To do list equal to a pass over every job", () => {
  checkEachState((state) => {
    const { settings } = state;
    const member = settings.members.find(({ uid }) => uid === manager.uid);
    const vehicles = listUrgentVehicles(state);
    const expectedJobs = vehicles.flatMap((vehicle) =>
      sortVehicleJobs(vehicle.jobs, settings).filter(
        (job) =>
          isJobOpen(job) &&
          canChangeJobsIn(member, job.processId) &&
          getJobStage({ vehicle, job }, member, settings) === 'toDo',
      ),
    );

    const { toDo } = groupJobsByStage(vehicles, member, settings, getDayStart(today, timeZone));

    expect(toDo.map(({ job }) => job.id)).toEqual(listIds(expectedJobs));
  });
});

it("keeps each process's summary equal to a pass over every vehicle", () => {
  checkEachState((state) => {
    const vehicles = listUrgentVehicles(state);
    for (const process of state.settings.processes) {
      const getAssignment = (vehicle) => findVehicleProcess(vehicle, process.id);
      const activeVehicles = vehicles.filter((vehicle) => getAssignment(vehicle)?.state === 'active');
      const startTimes = activeVehicles.map((vehicle) => getAssignment(vehicle).startedAt).sort(compareStrings);

      const { queues, heldCount, oldest } = summariseProcess(process, vehicles);

      expect([listIds(queues.active), heldCount, oldest?.startedAt]).toEqual([
        listIds(activeVehicles),
        activeVehicles.filter(findOpenHold).length,
        startTimes[0],
      ]);
    }
  });
});

it('lists every held vehicle', () => {
  checkEachState((state) => {
    const vehicles = listUrgentVehicles(state);

    expect(listHeldVehicles(vehicles).map(({ vehicle }) => vehicle.id)).toEqual(listIds(vehicles.filter(findOpenHold)));
  });
});

it('lists and counts every request', () => {
  checkEachState((state) => {
    const expectedJobs = listUrgentVehicles(state).flatMap(({ jobs }) => jobs.filter(isAwaitingApproval));

    expect(listIds(listApprovalQueue(listEntries(state)).jobs)).toEqual(listIds(expectedJobs));
    expect(countRequestedJobs(state.vehicles.values())).toBe(expectedJobs.length);
  });
});

it('lists every vehicle to check', () => {
  checkEachState((state) => {
    const expectedVehicles = listUrgentVehicles(state).filter(
      (vehicle) =>
        !vehicle.jobs.some(isAwaitingApproval) &&
        (vehicle.damageItems.some(isDamageDraft) ||
          listUnrequestedJobs(vehicle, state.settings).length > 0 ||
          listStalledProcessIds(vehicle).length > 0),
    );

    expect(listIds(listVehiclesToCheck(listEntries(state), state.settings))).toEqual(listIds(expectedVehicles));
  });
});

it("finds the job of the member's open timer", () => {
  checkEachState(({ vehicles }) => {
    expect(findRunningJob(vehicles.values(), admin.uid)?.job.id).toBe(
      findOpenTimer(vehicles.values(), admin.uid)?.entry.jobId,
    );
  });
});
