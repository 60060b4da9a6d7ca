import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { renderPreparationRecord } from '@/lib/preparationRecord/renderPreparationRecord';
import { createTestDealership } from '../support/createTestDealership';

const SCRATCH = {
  source: 'manual',
  area: 'rear_bumper',
  damageType: 'scratch',
  severity: 'minor',
  repairType: 'scratch',
};

let dealership;
let vehicleId;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-07-01T13:05:00Z') });
  dealership = createTestDealership();
  vehicleId = dealership.checkIn().id;
});

function renderRecord({ hasCosts = false } = {}) {
  const vehicle = dealership.getVehicle(vehicleId);
  return renderPreparationRecord({ ...dealership.getState(), vehicle, hasCosts, photoUris: {}, today: '2027-07-02' });
}

function completeValet() {
  const member = dealership.addMember('process_user', { processes: ['Valet'] });
  const job = dealership.addJob(vehicleId, 'Valet', { title: 'Deep clean' });
  for (const action of [actions.clockIn(dealership.siteId), actions.startJob(job), actions.completeJob(job)])
    dealership.performAction(action, { member });
}

function repairScratch() {
  dealership.performAction(actions.reportDamage(vehicleId, randomUUID(), { ...SCRATCH, isConfirmed: true }));
  const [job] = dealership.getVehicle(vehicleId).jobs;
  for (const createAction of [actions.requestJob, actions.approveJob, actions.completeJob])
    dealership.performAction(createAction(job));
  return job;
}

it('says who did the work and when, in the workspace time zone', () => {
  completeValet();
  expect(renderRecord()).toMatch(/Deep clean.*Vicky Shaw.*1 Jul 2027, 14:05/s);
});

it('has no amounts without costs', () => {
  completeValet();
  expect(renderRecord()).not.toContain('£');
});

it('totals only completed work', () => {
  completeValet();
  dealership.addJob(vehicleId, 'Bodyshop');
  expect(renderRecord({ hasCosts: true })).toMatch(/Total.*£180\.00/);
});

it('escapes user text', () => {
  dealership.addJob(vehicleId, 'Valet', { title: '<i>"Wax" & dry' });
  expect(renderRecord()).toContain('&#60;i&#62;&#34;Wax&#34; &#38; dry');
});

it('marks damage as repaired once its job is completed', () => {
  repairScratch();
  expect(renderRecord()).toMatch(/<circle.*1\. Rear bumper.*>Repaired</s);
});

it('does not mark damage as repaired after its job is sent back', () => {
  dealership.performAction(actions.sendJobBack(repairScratch(), 'Still visible'));
  expect(renderRecord()).toContain('Not repaired');
});

it('omits unconfirmed damage', () => {
  dealership.performAction(actions.reportDamage(vehicleId, randomUUID(), SCRATCH));
  expect(renderRecord()).toContain('No damage was recorded.');
});
