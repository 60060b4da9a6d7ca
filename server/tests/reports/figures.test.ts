import { beforeAll, describe, expect, it } from 'vitest';
import { seedOctober } from './seedOctober';
import { HOUR_MS, OCTOBER, setUpReportServer } from './setUpReportServer';

const { createReportDealership } = setUpReportServer();

let dealership, speed, people, jobs, costs;
beforeAll(async () => {
  dealership = await seedOctober(await createReportDealership());
  [speed, people, jobs, costs] = await Promise.all(
    ['speed', 'people', 'jobs', 'costs'].map((name) => dealership.getReport(name)),
  );
});

describe('speed', () => {
  it('averages archived and ready vehicles but not those imported as ready', () => {
    expect(speed.total).toEqual({ vehicleCount: 2, withinTargetCount: 1, averageDays: 4.5, averageHeldDays: 1.5 });
  });

  it('groups completions into weeks that start on Monday', () => {
    expect(speed.buckets.map(({ startDate, averageDays }) => [startDate, averageDays])).toEqual([
      ['2027-10-01', null],
      ['2027-10-04', 2],
      ['2027-10-11', 7],
      ['2027-10-18', null],
      ['2027-10-25', null],
    ]);
  });

  it('averages the days in each process', () => {
    expect(speed.processes).toMatchObject([
      { name: 'Smart repair', vehicleCount: 1, averageDays: 5 },
      { name: 'Valet', vehicleCount: 2, averageDays: 4.5 },
    ]);
  });

  it('excludes automatic approvals from the approval wait', () => {
    expect(speed.approvals).toEqual({ jobCount: 1, averageWaitMs: 6 * HOUR_MS });
  });

  it('lists held time by reason', () => {
    expect(speed.holds).toEqual([{ reason: 'parts', vehicleCount: 1, averageDays: 3 }]);
  });

  it('restricts processes, holds and approvals to the selected site', async () => {
    const report = await dealership.getReport('speed', { ...OCTOBER, siteIds: dealership.siteId });

    expect(report).toMatchObject({
      processes: [{ name: 'Valet', averageDays: 2 }],
      holds: [],
      approvals: { jobCount: 0 },
    });
  });

  it('lists sites fastest first', () => {
    expect(speed.sites).toMatchObject([
      { name: 'Leeds', averageDays: 2 },
      { name: 'York', averageDays: 7 },
    ]);
  });
});

describe('people', () => {
  it("totals each member's clocked time and job time", () => {
    expect(people.members).toEqual([
      {
        uid: dealership.valeter.uid,
        name: 'Vicky Shaw',
        clockedMs: 12.25 * HOUR_MS,
        workedMs: 3 * HOUR_MS,
        flaggedEntryCount: 0,
      },
    ]);
  });
});

describe('jobs', () => {
  it('groups damage jobs by repair type and other jobs by title', () => {
    expect(jobs.jobTypes).toMatchObject([
      { name: 'Full valet', jobCount: 2, timedJobCount: 2, workedMs: 3 * HOUR_MS },
      { name: 'Remove stickers', jobCount: 1, timedJobCount: 0 },
      { name: 'scratch', jobCount: 1, timedJobCount: 0 },
    ]);
  });

  it('compares only timed jobs with their labour minutes', () => {
    expect(jobs.total).toMatchObject({
      comparedJobCount: 2,
      comparedWorkedMs: 3 * HOUR_MS,
      comparedLabourMinutes: 180,
    });
  });
});

describe('costs', () => {
  it('sums completed jobs at their actual cost, otherwise their estimate', () => {
    expect(costs.total).toMatchObject({ vehicleCount: 3, jobCount: 4, spendPence: 18_000, unpricedCount: 1 });
  });

  it('compares only the jobs that have an actual cost', () => {
    expect(costs.total).toMatchObject({ comparedJobCount: 1, comparedEstimatePence: 6000, comparedActualPence: 7500 });
  });

  it('totals spend per process', () => {
    expect(costs.processes).toMatchObject([
      { name: 'Valet', spendPence: 13_500, unpricedCount: 1 },
      { name: 'Smart repair', spendPence: 4500, unpricedCount: 0 },
    ]);
  });

  it('totals spend per site', () => {
    expect(costs.sites).toMatchObject([
      { name: 'York', vehicleCount: 1, spendPence: 10_500 },
      { name: 'Leeds', vehicleCount: 2, spendPence: 7500 },
    ]);
  });

  it('lists vehicles by descending spend', () => {
    expect(costs.vehicles).toMatchObject([
      { registration: 'BB22BBB', spendPence: 10_500 },
      { registration: 'AA11AAA', spendPence: 7500 },
      { registration: 'CC33CCC', spendPence: 0 },
    ]);
  });
});

describe.each([
  ['speed', { vehicleCount: 1, averageDays: 2 }, { vehicleCount: 0, averageDays: null }],
  ['people', { clockedMs: 8 * HOUR_MS, workedMs: 2 * HOUR_MS }, { clockedMs: 0, workedMs: 0 }],
  ['jobs', { workedMs: 2 * HOUR_MS }, { jobCount: 0, workedMs: 0 }],
  ['costs', { spendPence: 7500 }, { jobCount: 0, spendPence: 0 }],
])('%s filters', (name, firstVehicleTotal, emptyTotal) => {
  it('restricts the total to the selected site', async () => {
    const report = await dealership.getReport(name, { ...OCTOBER, siteIds: dealership.siteId });

    expect(report.total).toMatchObject(firstVehicleTotal);
  });

  it('treats both dates as inclusive', async () => {
    const report = await dealership.getReport(name, { startDate: '2027-10-06', endDate: '2027-10-06' });

    expect(report.total).toMatchObject(firstVehicleTotal);
  });

  it("returns nothing for another workspace's site", async () => {
    const otherDealership = await createReportDealership();

    const report = await otherDealership.getReport(name, { ...OCTOBER, siteIds: dealership.siteId });

    expect(report.total).toMatchObject(emptyTotal);
  });
});
