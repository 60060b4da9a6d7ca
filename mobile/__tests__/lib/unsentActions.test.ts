import { randomUUID } from 'node:crypto';
import { actions, combineActions, createOperations } from '@prepline/domain';
import { describeOperations } from '@/lib/sync/describeOperations';
import { groupByAction } from '@/lib/sync/groupByAction';
import { createTestDealership } from '../support/createTestDealership';

let dealership, vehicle;
beforeEach(() => {
  dealership = createTestDealership();
  vehicle = dealership.checkIn({ processes: ['Valet'] });
});

function describeAction(action) {
  const state = dealership.getState();
  const context = { state, uid: dealership.admin.uid, now: new Date().toISOString(), createId: randomUUID };
  return describeOperations(createOperations(action, context), state);
}

it('groups adjacent operations by their creation time', () => {
  const entries = ['09:00', '09:00', '09:01'].map((time) => ({ operation: { createdAt: `2027-03-14T${time}:00Z` } }));

  expect(groupByAction(entries).map(({ operations }) => operations.length)).toEqual([2, 1]);
});

it('describes a check-in with processes as a check-in', () => {
  const vehicleId = randomUUID();
  const action = combineActions(
    actions.checkInVehicle(vehicleId, { registration: 'YK71RTO', siteId: dealership.siteId }),
    actions.assignProcesses(vehicleId, [dealership.getProcessId('Valet')], 'active'),
  );

  expect(describeAction(action)).toBe('Check in');
});

it('describes a completion that stops a timer as a completion', () => {
  const [job] = vehicle.jobs;
  dealership.performAction(combineActions(actions.clockIn(dealership.siteId), actions.startJob(job)));

  expect(describeAction(actions.completeJob(job))).toBe('Complete job: Full valet');
});

it('names every job of a combined request', () => {
  const jobs = ['Dent', 'Scuff'].map((title) => dealership.addJob(vehicle.id, 'Bodyshop', { title }));

  expect(describeAction(combineActions(...jobs.map(actions.requestJob)))).toBe('Request job: Dent, Scuff');
});
