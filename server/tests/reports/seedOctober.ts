import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { getOctoberTimestamp } from './setUpReportServer';

function performAt(dayAndTime, member, action) {
  return member.performAction(action, getOctoberTimestamp(dayAndTime));
}

/** Leeds, 2 days. A £60 valet takes 2 hours of an 8-hour shift and costs £75. Archived afterwards. */
async function addArchivedVehicle({ admin, addShift, checkInAt }, valeter) {
  const { id, jobs } = await checkInAt('04 11:00', { registration: 'AA11AAA', make: 'Ford', processes: ['Valet'] });
  const entryId = await addShift(valeter, getOctoberTimestamp('06 08:00'));
  await performAt('06 09:00', valeter, actions.startJob(jobs[0]));
  await performAt('06 11:00', valeter, actions.completeJob(jobs[0]));
  await performAt('06 16:00', valeter, actions.clockOut(entryId));
  await performAt('07 09:00', admin, actions.editJob(jobs[0], { actualPence: 7500 }));
  await performAt('08 09:00', admin, actions.archiveVehicle(id));
}

/** York, 7 days with 3 on hold. A £45 scratch waits 6 hours for approval and is completed untimed after 5 days. */
async function addHeldVehicle({ admin, addShift, checkInAt, getProcessId }, valeter, siteId) {
  const { id, jobs } = await checkInAt('05 10:00', { registration: 'BB22BBB', siteId, processes: ['Valet'] });
  const scratchJob = { id: randomUUID(), vehicleId: id, revision: 0 };
  const damage = { area: 'rear_bumper', damageType: 'scratch', severity: 'minor', repairType: 'scratch' };
  await performAt(
    '05 10:00',
    admin,
    actions.reportDamage(id, scratchJob.id, { ...damage, source: 'manual', isConfirmed: true }),
  );
  await performAt('05 10:00', admin, actions.startProcess(id, getProcessId('Smart repair')));
  await performAt('05 10:00', admin, actions.requestJob(scratchJob));
  await performAt('05 16:00', admin, actions.approveJob(scratchJob));
  await performAt('06 10:00', admin, actions.startHold(id, { reason: 'parts' }));
  await performAt('09 10:00', admin, actions.releaseHold(id, (await admin.getVehicle(id)).holds[0].id));
  await performAt('10 10:00', admin, actions.completeJob(scratchJob));
  const entryId = await addShift(valeter, getOctoberTimestamp('12 08:00'), null, siteId);
  await performAt('12 09:00', valeter, actions.startJob(jobs[0]));
  await performAt('12 10:00', valeter, actions.completeJob(jobs[0]));
  await performAt('12 12:15', valeter, actions.clockOut(entryId));
}

/** Leeds, still in preparation: an open £60 valet, a completed job without a price and a cancelled £500 job. */
async function addUnfinishedVehicle({ admin, checkInAt, getProcessId }) {
  const { id } = await checkInAt('18 09:00', { registration: 'CC33CCC', processes: ['Valet'] });
  const [unpricedJob, cancelledJob] = [randomUUID(), randomUUID()].map((jobId) => ({
    id: jobId,
    vehicleId: id,
    revision: 0,
  }));
  const fields = { processId: getProcessId('Valet'), state: 'requested' };
  await performAt('18 09:00', admin, actions.addJob(id, unpricedJob.id, { ...fields, title: 'Remove stickers' }));
  await performAt(
    '18 09:00',
    admin,
    actions.addJob(id, cancelledJob.id, { ...fields, title: 'Wrap', estimatePence: 50_000 }),
  );
  await performAt('19 09:00', admin, actions.completeJob(unpricedJob));
  await performAt('19 09:00', admin, actions.cancelJob(cancelledJob));
}

/** A fixed month whose figures are simple enough to calculate without the code under test. */
export async function seedOctober(dealership) {
  const yorkSiteId = randomUUID();
  const valeter = await dealership.addMember('process_user', { processes: ['Valet'] });
  await dealership.admin.performAction(
    actions.createSetting('sites', yorkSiteId, { name: 'York', lat: null, lng: null }),
  );
  await addArchivedVehicle(dealership, valeter);
  await addHeldVehicle(dealership, valeter, yorkSiteId);
  await addUnfinishedVehicle(dealership);
  await dealership.checkInAt('20 09:00', { registration: 'DD44DDD', isImportedReady: true });
  return { ...dealership, valeter, yorkSiteId };
}
