import { findOpenClockEntry, findVehicleProcess, isJobOpen } from '@prepline/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { isWaiting } from '@/services/sync/outbox';
import { redirectDependants } from '@/services/sync/rejectedGroups';
import { createDealership } from '../../server/tests/support/createDealership';
import { BACKENDS } from './support/backends';
import { createPhone, syncInOrder } from './support/createPhone';
import { SEED } from './support/randomEdits';
import { ACTION_BUILDERS, selectTargets } from './support/simulationActions';

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 12);

/** Syncs with one fault, on the request whose index is `choice % 3`. */
async function syncWithFault(phone, fault, choice) {
  let requestIndex = 0;
  phone.getFault = () => requestIndex++ === choice % 3 && fault;
  await phone.sync();
  phone.getFault = () => undefined;
}

const DEVICE_STEPS = {
  sync: (phone) => phone.sync(),
  dropRequest: (phone, choice) => syncWithFault(phone, 'dropRequest', choice),
  dropResponse: (phone, choice) => syncWithFault(phone, 'dropResponse', choice),
  restart: (phone) => phone.restart(),
  skewClock: (phone, choice) => (phone.clockSkewMs = ((choice % 41) - 20) * 60_000),
  async resend(phone) {
    const [group] = phone.listRejectedGroups();
    if (!group) return;
    const { existingId } = group.rejection;
    await phone
      .getMemberServices()
      .replica.resend(existingId ? redirectDependants(group, existingId) : [group.cause, ...group.dependants]);
  },
};

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  choice: fc.nat(999),
  name: fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...Object.keys(ACTION_BUILDERS)) },
    { weight: 2, arbitrary: fc.constantFrom('start', 'complete') },
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(DEVICE_STEPS)) },
  ),
});

async function runStep(phone, { name, choice }) {
  vi.setSystemTime(Date.now() + 20_000);
  if (name in DEVICE_STEPS) return DEVICE_STEPS[name](phone, choice);
  const action = ACTION_BUILDERS[name](
    selectTargets(phone.getState().view, phone.getMemberServices().identity.uid, choice),
  );
  if (action) await phone.submit(action);
}

function checkServerInvariants({ vehicles, clockEntries }) {
  const timingUids = [...vehicles.values()]
    .flatMap((vehicle) => vehicle.timeEntries)
    .filter((entry) => entry.end === null)
    .map((entry) => entry.uid);
  expect(timingUids, 'members with an open timer, once each').toEqual([...new Set(timingUids)]);
  expect(
    timingUids.filter((uid) => !findOpenClockEntry(clockEntries.values(), uid)),
    'members timing while clocked out',
  ).toEqual([]);

  for (const vehicle of vehicles.values()) {
    const unreachableJobs = vehicle.jobs.filter(
      (job) => isJobOpen(job) && (findVehicleProcess(vehicle, job.processId)?.state ?? 'done') === 'done',
    );
    expect(unreachableJobs, 'open jobs without an unfinished process').toEqual([]);
    if (vehicle.status === 'in_prep') expect(vehicle.processes.map(({ state }) => state)).toContain('active');
  }
}

async function runSchedule(backend, workerRole, steps) {
  const dealership = await createDealership(backend);
  await dealership.checkIn({ processes: ['Workshop', 'MOT', 'Valet'], mode: 'pending' });
  await dealership.checkIn({ registration: 'YK71RTO', processes: ['MOT', 'Bodyshop', 'Valet'] });
  const worker = await dealership.addMember(workerRole, { processes: ['Workshop', 'MOT', 'Bodyshop', 'Valet'] });
  // Two phones share an account, which is how one member could get two timers.
  const accounts = [dealership.admin, worker, worker];
  const phones = await Promise.all(accounts.map((account) => createPhone(backend, account)));

  for (const step of steps) await runStep(phones[step.phoneIndex], step);
  await syncInOrder(...phones, ...phones);

  for (const [index, phone] of phones.entries()) {
    const { outbox, view } = phone.getState();
    const { checkpoint, ...records } = view;
    expect(outbox.filter(isWaiting), 'undrained operations').toEqual([]);
    expect(records).toEqual(await accounts[index].getState());
  }
  checkServerInvariants(await dealership.admin.getState());
}

describe.each(BACKENDS)('three phones on $name', ({ start }) => {
  let backend;
  beforeAll(async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    backend = await start();
  });
  afterAll(async () => {
    await backend.stop();
    vi.useRealTimers();
  });

  it(`converge in ${SCHEDULE_COUNT} random schedules`, { timeout: SCHEDULE_COUNT * 10_000 }, () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom('process_user', 'manager'),
        fc.array(stepArbitrary, { minLength: 30, maxLength: 90, size: 'max' }),
        (workerRole, steps) => runSchedule(backend, workerRole, steps),
      ),
      { seed: SEED, numRuns: SCHEDULE_COUNT, endOnFailure: true },
    ),
  );
});
