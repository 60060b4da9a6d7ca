import { randomUUID } from 'node:crypto';
import { actions, combineActions } from '@prepline/domain';
import { describeActivityEntry, listActivityEntries } from '@/lib/activity/activityEntries';
import { createTestDealership } from '../support/createTestDealership';

const CHECK_IN_TIME = new Date(Date.now() - 60_000).toISOString();

let dealership, vehicleId;
beforeEach(() => {
  dealership = createTestDealership();
  vehicleId = dealership.checkIn({ processes: ['Workshop', 'MOT', 'Valet'], mode: 'pending', now: CHECK_IN_TIME }).id;
});

function describeEntries() {
  const { activityEvents, jobs } = dealership.getVehicle(vehicleId);
  return listActivityEntries(activityEvents.toReversed()).map((entry) =>
    describeActivityEntry(entry, dealership.getState().settings, jobs),
  );
}

const listHeadlines = () => describeEntries().map(({ headline }) => headline);

function addJob(title, estimatePence) {
  return actions.addJob(vehicleId, randomUUID(), { processId: dealership.getProcessId('Valet'), title, estimatePence });
}

it('merges a check-in with its processes and standard jobs', () => {
  expect(describeEntries()).toEqual([
    {
      headline: 'Olivia Hart checked it in at Leeds',
      detailLines: [
        'Prep: Workshop, MOT, Valet',
        'Service and inspection · £149.00',
        'MOT test · £54.85',
        'Full valet · £60.00',
      ],
    },
  ]);
});

it('gives a check-in without processes no detail', () => {
  vehicleId = dealership.checkIn({ registration: 'YK71RTO' }).id;

  expect(describeEntries()).toEqual([{ headline: 'Olivia Hart checked it in at Leeds', detailLines: [] }]);
});

it('lists a job that was added after the check-in separately', () => {
  dealership.performAction(addJob('Mats', 2000));

  expect(listHeadlines()).toEqual(['Olivia Hart added a job at £20.00', 'Olivia Hart checked it in at Leeds']);
});

it('merges the jobs of one action and lists each amount', () => {
  dealership.performAction(combineActions(addJob('Mats', 2000), addJob('Odour treatment', undefined)));

  expect(describeEntries()[0]).toEqual({
    headline: 'Olivia Hart added 2 jobs',
    detailLines: ['Mats · £20.00', 'Odour treatment'],
  });
});

it('keeps simultaneous actions of two members separate', () => {
  const now = new Date().toISOString();
  dealership.performAction(addJob('Mats', 2000), { now });
  dealership.performAction(addJob('Wax', 3000), { now, member: dealership.addMember('manager') });

  expect(listHeadlines().slice(0, 2)).toEqual([
    'Vicky Shaw added a job at £30.00',
    'Olivia Hart added a job at £20.00',
  ]);
});
