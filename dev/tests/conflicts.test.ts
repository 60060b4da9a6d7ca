import { randomUUID } from 'node:crypto';
import { actions, combineActions, sumWorkedMs } from '@prepline/domain';
import { expect } from 'vitest';
import { redirectDependants } from '@/services/sync/rejectedGroups';
import { createPhone, syncInOrder } from './support/createPhone';
import { advanceMinutes, it } from './support/fixtures';

const TEN_MINUTES_FAST = { clockSkewMs: 600_000 };

async function getWorkedMinutes(dealership, vehicleId) {
  const { timeEntries } = await dealership.admin.getVehicle(vehicleId);
  return sumWorkedMs(timeEntries, new Date().toISOString()) / 60_000;
}

async function applyToExistingRecord(phone) {
  const [group] = phone.listRejectedGroups();
  await phone.getMemberServices().replica.resend(redirectDependants(group, group.rejection.existingId));
  await phone.sync();
}

function buildCheckInWithJob({ siteId, getProcessId }, title) {
  const vehicleId = randomUUID();
  return combineActions(
    actions.checkInVehicle(vehicleId, { registration: 'AB12CDE', siteId }),
    actions.assignProcesses(vehicleId, [getProcessId('Valet')], 'active'),
    actions.addJob(vehicleId, randomUUID(), { processId: getProcessId('Workshop'), title }),
  );
}

it('records 2 minutes of work on a phone whose clock is 10 minutes fast', async ({ backend, dealership }) => {
  const { id, jobs } = await dealership.checkIn({ processes: ['Valet'] });
  const fastPhone = await createPhone(backend, dealership.admin, TEN_MINUTES_FAST);

  await fastPhone.submit(combineActions(actions.clockIn(dealership.siteId), actions.startJob(jobs[0])));
  advanceMinutes(2);
  await fastPhone.submit(actions.completeJob(jobs[0]));
  await fastPhone.sync();

  expect(await getWorkedMinutes(dealership, id)).toBe(2);
});

it('lets a later edit win over one from a phone whose clock is 10 minutes fast', async ({
  backend,
  dealership,
  phone,
}) => {
  const { id } = await dealership.checkIn();
  const fastPhone = await createPhone(backend, dealership.admin, TEN_MINUTES_FAST);
  await phone.sync();

  await fastPhone.submit(actions.updateVehicle(id, { stockNo: 'EARLIER' }));
  advanceMinutes(1);
  await phone.submit(actions.updateVehicle(id, { stockNo: 'LATER' }));
  advanceMinutes(20);
  await syncInOrder(phone, fastPhone);

  expect(fastPhone.getVehicle(id).stockNo).toBe('LATER');
});

it('keeps offline edits to different fields', async ({ dealership, phone, secondPhone }) => {
  const { id } = await dealership.checkIn();
  await syncInOrder(phone, secondPhone);

  await phone.submit(actions.updateVehicle(id, { stockNo: 'U1' }));
  await secondPhone.submit(actions.updateVehicle(id, { keyTag: '117' }));
  await syncInOrder(phone, secondPhone, phone);

  expect(phone.getVehicle(id)).toMatchObject({ stockNo: 'U1', keyTag: '117' });
});

it('keeps the later offline edit to a field although it arrives first', async ({ dealership, phone, secondPhone }) => {
  const { id } = await dealership.checkIn();
  await syncInOrder(phone, secondPhone);

  await phone.submit(actions.updateVehicle(id, { stockNo: 'EARLIER' }));
  advanceMinutes(1);
  await secondPhone.submit(actions.updateVehicle(id, { stockNo: 'LATER' }));
  await syncInOrder(secondPhone, phone);

  expect(phone.getVehicle(id).stockNo).toBe('LATER');
});

it('advances once when two offline phones complete the last two jobs', async ({ dealership, phone, secondPhone }) => {
  const { id, jobs } = await dealership.checkIn({ processes: ['Workshop', 'MOT', 'Valet'], mode: 'pending' });
  const secondJob = await dealership.addJob(id, 'Workshop', { state: 'requested' });
  await syncInOrder(phone, secondPhone);

  await phone.submit(actions.completeJob(jobs[0]));
  await secondPhone.submit(actions.completeJob(secondJob));
  await syncInOrder(phone, secondPhone);

  expect(secondPhone.getVehicle(id).processes.map(({ state }) => state)).toEqual(['done', 'active', 'pending']);
});

it('lists a duplicate check-in once, with its dependants', async ({ dealership, phone, secondPhone }) => {
  await phone.submit(buildCheckInWithJob(dealership, 'Front tyres'));
  await secondPhone.submit(buildCheckInWithJob(dealership, 'Wiper blades'));

  await syncInOrder(phone, secondPhone);

  expect(secondPhone.listRejectedGroups()).toMatchObject([
    { rejection: { code: 'duplicate_registration' }, dependants: [{}, {}, {}] },
  ]);
});

it("adds a duplicate check-in's jobs to the existing vehicle without doubling standard jobs", async ({
  dealership,
  phone,
  secondPhone,
}) => {
  await phone.submit(buildCheckInWithJob(dealership, 'Front tyres'));
  await secondPhone.submit(buildCheckInWithJob(dealership, 'Wiper blades'));
  await syncInOrder(phone, secondPhone);

  await applyToExistingRecord(secondPhone);

  expect((await dealership.admin.pull()).vehicles).toMatchObject([
    { jobs: [{ title: 'Full valet' }, { title: 'Front tyres' }, { title: 'Wiper blades' }] },
  ]);
});

it("applies a duplicate clock-in's clock-out to the existing entry", async ({ dealership, phone, secondPhone }) => {
  await phone.submit(actions.clockIn(dealership.siteId));
  await secondPhone.submit(actions.clockIn(dealership.siteId));
  advanceMinutes(60);
  await secondPhone.submit(actions.clockOut([...secondPhone.getState().view.clockEntries.keys()][0]));
  await syncInOrder(phone, secondPhone);

  await applyToExistingRecord(secondPhone);

  expect((await dealership.admin.pull()).clockEntries).toMatchObject([{ outAt: new Date().toISOString() }]);
});

it.for([{ isStartSynced: false }, { isStartSynced: true }])(
  'keeps time worked offline on a cancelled job (isStartSynced: $isStartSynced)',
  async ({ isStartSynced }, { backend, dealership }) => {
    const { id, jobs } = await dealership.checkIn({ processes: ['Valet'] });
    const valeterPhone = await createPhone(
      backend,
      await dealership.addMember('process_user', { processes: ['Valet'] }),
    );
    await valeterPhone.submit(combineActions(actions.clockIn(dealership.siteId), actions.startJob(jobs[0])));
    if (isStartSynced) await valeterPhone.sync();

    advanceMinutes(10);
    await dealership.admin.performAction(actions.cancelJob(jobs[0]));
    advanceMinutes(20);
    await valeterPhone.submit(actions.completeJob(jobs[0]));
    advanceMinutes(45);
    await valeterPhone.sync();

    expect(await getWorkedMinutes(dealership, id)).toBe(30);
  },
);

it('sends a rejected operation again on retry', async ({ dealership, phone }) => {
  const { id } = await dealership.checkIn();
  await phone.sync();
  await phone.submit(actions.updateVehicle(id, { stockNo: 'U1' }));
  await dealership.admin.performAction(actions.archiveVehicle(id));
  await phone.sync();
  await dealership.admin.performAction(actions.restoreVehicle(id));

  await phone.getMemberServices().replica.resend(phone.getState().outbox);
  await phone.sync();

  expect((await dealership.admin.getVehicle(id)).stockNo).toBe('U1');
});
