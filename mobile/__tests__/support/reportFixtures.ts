const HOUR_MS = 3_600_000;
const VALET = { processId: 'valet', name: 'Valet', colour: '#0d9488' };

const COMPLETION = { vehicleCount: 4, withinTargetCount: 3, averageDays: 4.5, averageHeldDays: 1.5 };
const MEMBER_TIME = { clockedMs: 12.25 * HOUR_MS, workedMs: 3 * HOUR_MS, flaggedEntryCount: 2 };
const JOB_TIME = {
  jobCount: 3,
  timedJobCount: 2,
  workedMs: 4 * HOUR_MS,
  comparedJobCount: 2,
  comparedWorkedMs: 4 * HOUR_MS,
  comparedLabourMinutes: 180,
  flaggedEntryCount: 0,
};
const COSTS = {
  jobCount: 4,
  spendPence: 18_000,
  unpricedCount: 1,
  comparedJobCount: 1,
  comparedEstimatePence: 6000,
  comparedActualPence: 7500,
};

export const REPORT_FIXTURES = {
  speed: {
    targetDays: 5,
    total: COMPLETION,
    bucketUnit: 'week',
    buckets: [
      { startDate: '2027-09-27', vehicleCount: 0, withinTargetCount: 0, averageDays: null, averageHeldDays: null },
      { ...COMPLETION, startDate: '2027-10-04', averageDays: 4.9 },
      { ...COMPLETION, startDate: '2027-10-11', averageDays: 4.1 },
    ],
    sites: [
      { ...COMPLETION, siteId: 'leeds', name: 'Leeds', averageDays: 2 },
      { ...COMPLETION, siteId: 'york', name: 'York', averageDays: 7 },
    ],
    processes: [{ ...VALET, vehicleCount: 4, averageDays: 0.4 }],
    holds: [{ reason: 'parts', vehicleCount: 2, averageDays: 3 }],
    approvals: { jobCount: 1, averageWaitMs: 6 * HOUR_MS },
  },
  people: { total: MEMBER_TIME, members: [{ ...MEMBER_TIME, uid: 'vicky', name: 'Vicky Shaw' }] },
  jobs: {
    total: { ...JOB_TIME, jobTypeCount: 1 },
    jobTypes: [{ ...JOB_TIME, ...VALET, name: 'Full valet', processName: 'Valet' }],
  },
  costs: {
    total: { ...COSTS, vehicleCount: 2 },
    processes: [{ ...COSTS, ...VALET }],
    sites: [{ ...COSTS, siteId: 'leeds', name: 'Leeds', vehicleCount: 2 }],
    vehicles: [{ ...COSTS, vehicleId: 'archived', registration: 'AB12CDE', make: 'FORD', model: 'FOCUS' }],
  },
};

/** The `routes` option of `renderApp`, with a mock handler for each report. */
export function createReportRoutes(overrides = {}) {
  return Object.fromEntries(
    Object.entries(REPORT_FIXTURES).map(([name, report]) => [
      `GET /reports/${name}`,
      jest.fn(({ query: { startDate, endDate } }) => ({
        status: 200,
        body: { ...report, ...overrides[name], startDate, endDate, generatedAt: new Date().toISOString() },
      })),
    ]),
  );
}
