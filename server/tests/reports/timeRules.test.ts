import { actions, addMs, MAX_SHIFT_MS } from '@prepline/domain';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { getOctoberTimestamp, HOUR_MS, setUpReportServer } from './setUpReportServer';

const { createReportDealership } = setUpReportServer();

let dealership, admin;
beforeEach(async () => {
  dealership = await createReportDealership();
  admin = dealership.admin;
});
afterEach(() => vi.unstubAllEnvs());

/** Each row as "date,clocked hours,hours on jobs,flagged entries". */
async function listTimesheetRows() {
  const lines = await dealership.getCsvLines('timesheets', { startDate: '2027-10-01', endDate: '2027-11-08' });
  return lines.slice(1).map((line) => line.split(',').slice(2).join());
}

describe('clock entries', () => {
  it('gives 2 hours of a 22:00 to 02:00 shift to each day', async () => {
    await dealership.addShift(admin, getOctoberTimestamp('04 22:00'), getOctoberTimestamp('05 02:00'));

    expect(await listTimesheetRows()).toEqual(['2027-10-04,2.00,0.00,0', '2027-10-05,2.00,0.00,0']);
  });

  it.each(['2027-10-04', '2027-10-05'])('clips a 22:00 to 02:00 shift to the period %s', async (date) => {
    await dealership.addShift(admin, getOctoberTimestamp('04 22:00'), getOctoberTimestamp('05 02:00'));

    const report = await dealership.getReport('people', { startDate: date, endDate: date });

    expect(report.total.clockedMs).toBe(2 * HOUR_MS);
  });

  it('counts a shift from and to the whole minute', async () => {
    await dealership.addShift(admin, '2027-10-04T08:00:50+01:00', '2027-10-04T16:30:10+01:00');

    expect(await listTimesheetRows()).toEqual(['2027-10-04,8.50,0.00,0']);
  });

  it('adds no row for the day after a shift that ends at midnight', async () => {
    await dealership.addShift(admin, getOctoberTimestamp('04 22:00'), getOctoberTimestamp('05 00:00'));

    expect(await listTimesheetRows()).toEqual(['2027-10-04,2.00,0.00,0']);
  });

  it.each(['UTC', 'Europe/London', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'counts 01:30 BST to 06:00 GMT as 5.5 hours when the server time zone is %s',
    async (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      await dealership.addShift(admin, '2027-10-31T01:30:00+01:00', '2027-10-31T06:00:00Z');

      expect(await listTimesheetRows()).toEqual(['2027-10-31,5.50,0.00,0']);
    },
  );

  it('counts overlapping entries once', async () => {
    await dealership.addShift(admin, getOctoberTimestamp('04 08:00'), getOctoberTimestamp('04 13:00'));
    await dealership.addShift(admin, getOctoberTimestamp('04 12:00'), getOctoberTimestamp('04 16:00'));

    expect(await listTimesheetRows()).toEqual(['2027-10-04,8.00,0.00,0']);
  });

  it('flags an entry that is open from Friday to Monday and adds no hours', async () => {
    await dealership.addShift(admin, '2027-11-05T08:00:00Z');

    const report = await dealership.getReport('people', { startDate: '2027-11-01', endDate: '2027-11-08' });

    expect(report.total).toEqual({ clockedMs: 0, workedMs: 0, flaggedEntryCount: 1 });
  });

  it("counts Monday's open entry up to the present after Friday's flagged entry", async () => {
    const entryId = await dealership.addShift(admin, '2027-11-05T08:00:00Z');
    await admin.performAction(actions.clockOut(entryId, '2027-11-05T16:00:00Z'), '2027-11-08T08:00:00Z');
    await dealership.addShift(admin, '2027-11-08T08:00:00Z');

    expect(await listTimesheetRows()).toEqual(['2027-11-05,0.00,0.00,1', '2027-11-08,4.00,0.00,0']);
  });

  it('counts a flagged entry after its correction', async () => {
    const inAt = '2027-11-05T08:00:00Z';
    const entryId = await dealership.addShift(admin, inAt);

    await admin.performAction(
      actions.correctClockEntry(entryId, { inAt, outAt: '2027-11-05T16:20:00Z', reason: 'Forgot' }),
    );

    expect(await listTimesheetRows()).toEqual(['2027-11-05,8.33,0.00,0']);
  });
});

describe('job timers', () => {
  const start = getOctoberTimestamp('04 09:00');
  const getJobsTotal = async (period?) => (await dealership.getReport('jobs', period)).total;

  let job;
  beforeEach(async () => {
    [job] = (await dealership.checkInAt('04 08:00', { processes: ['Valet'] })).jobs;
    await dealership.addShift(admin, start);
    await admin.performAction(actions.startJob(job), start);
  });

  it('counts a timer of exactly MAX_SHIFT_MS', async () => {
    await admin.performAction(actions.completeJob(job), addMs(start, MAX_SHIFT_MS));

    expect(await getJobsTotal()).toMatchObject({ workedMs: 14 * HOUR_MS, flaggedEntryCount: 0 });
  });

  it('flags a timer longer than MAX_SHIFT_MS', async () => {
    await admin.performAction(actions.completeJob(job), addMs(start, MAX_SHIFT_MS + 1));

    expect(await getJobsTotal()).toMatchObject({ workedMs: 0, flaggedEntryCount: 1 });
  });

  it('flags a timer that is still open along with its shift', async () => {
    expect(await listTimesheetRows()).toEqual(['2027-10-04,0.00,0.00,2']);
  });

  it("adds two members' simultaneous time", async () => {
    const manager = await dealership.addMember('manager');
    await dealership.addShift(manager, start);
    await manager.performAction(actions.startJob(job), getOctoberTimestamp('04 10:00'));

    await admin.performAction(actions.completeJob(job), getOctoberTimestamp('04 11:00'));

    expect((await getJobsTotal()).workedMs).toBe(3 * HOUR_MS);
  });

  it("counts one member's overlapping time once", async () => {
    const [firstEntry] = (await admin.getVehicle(job.vehicleId)).timeEntries;
    await admin.performAction(actions.startJob(job), getOctoberTimestamp('04 10:00'));
    await admin.performAction(actions.completeJob(job), getOctoberTimestamp('04 12:00'));

    const correction = { start: getOctoberTimestamp('04 08:00'), end: getOctoberTimestamp('04 11:00') };
    await admin.performAction(actions.correctTimeEntry(firstEntry, { ...correction, reason: 'Started earlier' }));

    expect((await getJobsTotal()).workedMs).toBe(4 * HOUR_MS);
  });

  it('includes time worked before the period in which the job was completed', async () => {
    await admin.performAction(actions.pauseTimer(), getOctoberTimestamp('04 10:00'));
    await admin.performAction(actions.completeJob(job), getOctoberTimestamp('20 10:00'));

    expect((await getJobsTotal({ startDate: '2027-10-20', endDate: '2027-10-20' })).workedMs).toBe(HOUR_MS);
  });
});
