import type { BucketUnit } from '@prepline/domain';
import { formatCount } from './common';

const CHANGE_FILTER = 'Try a longer period.';

export const reportStrings = {
  title: 'Reports',
  names: { speed: 'Speed', people: 'People', jobs: 'Jobs', costs: 'Costs' },
  noValue: '–',
  formatCarCount: (count: number) => formatCount(count, 'car'),
  formatJobCount: (count: number) => formatCount(count, 'job'),
  sitesTitle: 'Sites side by side',
  formatCoverage: (period: string) => `${period}, archived cars included`,

  filterTitle: 'Site and period',
  period: 'Period',
  site: 'Site',
  startDate: 'From',
  endDate: 'To',
  periodHint: 'Up to a year at a time. Weeks start on Monday.',
  changeFilter: 'Change period',
  presets: {
    thisWeek: 'This week',
    lastWeek: 'Last week',
    last8Weeks: 'Last 8 weeks',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    last12Months: 'Last 12 months',
  },

  offlineTitle: 'This report needs a connection',
  offlineMessage: 'Once it has loaded, it stays on this phone for when you have no signal.',
  errorTitle: 'The report did not load',
  formatAge: (timeAgo: string) => `Figures from ${timeAgo}`,
  updating: 'Updating…',
  offlineDetail: 'They will update when you are back online.',
  errorDetail: 'They could not be updated. Tap to try again.',
  formatFlaggedCount: (count: number) => `${formatCount(count, 'flagged entry', 'flagged entries')} left out`,
  flaggedDetail: 'Left running for over 14 hours. Correct in Timesheets.',
  formatShowMore: (count: number) => `Show ${count} more`,

  empty: {
    speed: {
      title: 'No cars finished in this period',
      message: `Days to completion appear once a car is ready. ${CHANGE_FILTER}`,
    },
    people: { title: 'No hours in this period', message: `Hours appear once someone clocks in. ${CHANGE_FILTER}` },
    jobs: {
      title: 'No jobs completed in this period',
      message: `Times appear once a job is completed. ${CHANGE_FILTER}`,
    },
    costs: {
      title: 'No spend in this period',
      message: `A job counts as spend once it is completed. ${CHANGE_FILTER}`,
    },
  },

  speed: {
    headline: 'Average days to completion',
    formatDescription: (count: number) =>
      `From check-in to first ready, nights and weekends included, for the ${formatCount(count, 'car')} finished in this period.`,
    formatTrend: (unit: BucketUnit, days: string, isFaster: boolean) =>
      `Last full ${unit} ${days} days ${isFaster ? 'faster' : 'slower'}`,
    formatPartialBucket: (unit: BucketUnit) => `Outlined bar: part of a ${unit}`,
    formatTarget: (days: number) => `Target ${formatCount(days, 'day')}`,
    formatChartCaption: (unit: BucketUnit) => `By ${unit} finished`,
    formatChartEntry: (date: string, days: string | null) => `${date}: ${days === null ? 'no cars' : `${days} days`}`,
    formatDays: (days: string) => `${days} days`,
    formatTargetLabel: (days: number) => `Within ${formatCount(days, 'day')}`,
    daysWithoutHolds: 'Days in prep',
    heldDays: 'Days on hold',
    tilesNote: 'Finished cars only. The days are averages per car.',
    processesTitle: 'Where cars wait',
    processesDescription: 'Average time in each process, from its start to its finish',
    delaysTitle: 'What holds them up',
    delaysDescription: 'Average wait for the jobs and cars that had one',
    approval: 'Waiting for approval',
    formatApprovalDetail: (count: number) => `${formatCount(count, 'job')}, from request to decision`,
    holdReasons: { parts: 'On hold for parts', supplier: 'On hold for a supplier', decision: 'On hold for a decision' },
    sitesDescription: 'Average days to completion, fastest first',
    formatWithinTarget: (percentage: string, days: number) => `${percentage} within ${formatCount(days, 'day')}`,
  },

  people: {
    headline: 'Hours clocked',
    description: 'Time between clocking in and out. Overlapping entries count once.',
    onJobs: 'On jobs',
    shareOnJobs: 'Share on jobs',
    formatMemberLabel: (count: number) => (count === 1 ? 'Person' : 'People'),
    membersTitle: 'Hours per person',
    membersDescription: 'The whole bar is time clocked. The solid part is time on a job timer.',
    formatOnJobs: (duration: string) => `${duration} on jobs`,
    formatFlagged: (count: number) => `${count} flagged`,
  },

  jobs: {
    headline: 'Time on completed jobs',
    description: 'Everyone’s timers on the jobs completed in this period.',
    formatVariance: (percentage: string, isOver: boolean) => `${percentage} ${isOver ? 'over' : 'under'} time allowed`,
    completed: 'Completed',
    untimed: 'Not timed',
    formatUntimed: (count: number) => `${count} not timed`,
    average: 'Average job',
    typesTitle: 'Time per job type',
    typesDescription: 'Average time taken. The line marks the time allowed.',
    formatAllowed: (duration: string) => `${duration} allowed`,
    formatTruncation: (shownCount: number, totalCount: number) =>
      `The ${shownCount} that took the most time. The spreadsheet has all ${formatCount(totalCount, 'job type')}.`,
  },

  costs: {
    headline: 'Average spend per car',
    description:
      'Jobs completed in this period, at their actual cost where one is recorded and otherwise their estimate.',
    totalSpend: 'Total spend',
    formatCarLabel: (count: number) => (count === 1 ? 'Car' : 'Cars'),
    formatUnpricedTotal: (count: number) => `Plus ${formatCount(count, 'unpriced job')}`,
    unpricedDetail: 'The real spend is higher than shown.',
    comparisonTitle: 'Estimate against actual',
    formatComparisonDescription: (count: number) => `For the ${formatCount(count, 'job')} with an actual cost recorded`,
    noComparison: 'Record the actual cost on a job to compare it with its estimate here.',
    estimate: 'Estimate',
    actual: 'Actual',
    formatVariance: (amount: string, isOver: boolean) => `${amount} ${isOver ? 'over' : 'under'} estimate`,
    processesTitle: 'Spend per process',
    processesDescription: 'Total for the jobs completed in each process',
    sitesDescription: 'Average spend per car',
    vehiclesTitle: 'Highest spend per car',
    formatTruncation: (totalCount: number) => `The spreadsheet has all ${formatCount(totalCount, 'car')}.`,
  },
};
