import { formatCount } from './common';

export const vehicleStrings = {
  title: 'Vehicles',
  search: 'Registration or stock number',
  searchPlaceholder: 'Reg or stock no.',
  allSites: 'All sites',
  ownSites: 'My sites',
  allProcesses: 'All processes',
  allStatuses: 'All',
  site: 'Site',
  process: 'Process',
  status: 'Status',
  statuses: {
    leaving_today: 'Leaving today',
    on_hold: 'On hold',
    sold: 'Sold',
    checked_in: 'Checked in',
    in_prep: 'In prep',
    overdue: 'Overdue',
    ready: 'Ready',
    archived: 'Archived',
  },
  sort: 'Sort by',
  sortOrders: { urgency: 'Most urgent', newest: 'Newest', registration: 'Registration' },
  showFilters: 'Show filters',
  hideFilters: 'Hide filters',
  formatFilterCount: (count: number) => `${count} on`,
  showMap: 'Show map',
  showList: 'Show list',
  emptyTitle: 'No vehicles yet — check one in',
  emptyMessage: 'Type a registration, and the rest is filled in.',
  readOnlyEmptyTitle: 'No vehicles',
  readOnlyEmptyMessage: 'Cars can be checked in again once Prepline is no longer read-only.',
  importStock: 'Import a stock list',
  emptySiteTitle: 'No vehicles at this site',
  emptySiteMessage: 'Your other sites have some.',
  changeSite: 'Choose another site',
  processUserEmptyTitle: 'No vehicles for you yet',
  processUserEmptyMessage: 'A car appears here as soon as it has a job in one of your processes.',
  noResultsTitle: 'No vehicles match',
  noResultsMessage: 'No car passes these filters. Clear them to see every car.',
  noSearchResultsMessage: 'Check the registration. A car that has left is in the archive.',
  clearFilters: 'Clear search and filters',
  unknownVehicle: 'No details yet',
  lookupPending: 'Details to follow',
  formatUnassigned: (count: number) => `${formatCount(count, 'car needs', 'cars need')} processes`,
  checkRegistration: 'Check the registration',
  noProcesses: 'No processes yet',
  sold: 'Sold',
  formatDay: (dayNumber: number) => `Day ${dayNumber}`,
  formatTarget: (targetDays: number) => `of ${targetDays}`,
  dueToday: 'due today',
  dueTomorrow: 'due tomorrow',
  formatDueDate: (date: string) => `due ${date}`,
  formatOverdue: (dayCount: number) => `${formatCount(dayCount, 'day')} overdue`,
};

export const vehicleFieldStrings = {
  registration: 'Registration',
  registrationPlaceholder: 'ENTER REG',
  registrationError: 'Enter 2 to 8 letters and numbers',
  vin: 'VIN',
  make: 'Make',
  model: 'Model',
  colour: 'Colour',
  fuelType: 'Fuel',
  year: 'Year',
  yearError: 'Enter a year such as 2019',
  testExpiry: 'MOT expiry',
  testStatus: 'MOT status',
  stockNo: 'Stock number',
  mileage: 'Mileage',
  keyTag: 'Key tag',
  checkedInAt: 'Checked in',
  completedAt: 'First ready',
  formatStockNo: (stockNo: string) => `Stock ${stockNo}`,
  formatDuplicateStockNo: (stockNo: string, registration: string) => `${stockNo} is already on ${registration}`,
  formatKeyTag: (keyTag: string) => `Key ${keyTag}`,
  formatMileage: (mileage: number) => formatCount(mileage, 'mile'),
  testStatuses: {
    PASS: 'Passed',
    EXPIRED: 'Expired',
    FAIL: 'Failed',
    FAIL_CERTIFICATE_VALID: 'Failed, certificate still valid',
    NOT_DUE: 'Not due yet',
    UNKNOWN: 'Unknown',
  },
  formatTestValid: (date: string) => `MOT until ${date}`,
  formatShortTest: (date: string) => `Short MOT until ${date}`,
  formatTestExpired: (date: string) => `MOT expired ${date}`,
  formatFirstTestDue: (date: string) => `First MOT due ${date}`,
  formatTestPassed: (date: string) => `MOT passed ${date}`,
  testFailed: 'Last MOT failed',
  lastTestMileage: 'Mileage at last MOT',
  formatLowMileage: (lastTestMileage: number) =>
    `Mileage is below the last MOT’s ${formatCount(lastTestMileage, 'mile')}`,
};

export const advisoryStrings = {
  title: 'MOT advisories',
  formatCount: (count: number) => formatCount(count, 'advisory', 'advisories'),
  selectionLabel: 'MOT advisories to add as jobs',
  added: 'Job added',
  jobNotePrefix: 'MOT advisory: ',
  formatObsoleteJobs: (count: number) => `${formatCount(count, 'job')} may not be needed`,
  obsoleteJobsDetail: 'From MOT advisories that are no longer on this car’s record.',
  formatCancelJobs: (count: number) => `Cancel ${formatCount(count, 'job')}`,
};

export const recallStrings = {
  title: 'Safety recall',
  statuses: {
    outstanding: 'Recall outstanding',
    resolved: 'Recall dealt with',
    repaired: 'Recall repaired',
    none_found: 'No recall found',
    unavailable: 'Recall check unavailable',
    unchecked: 'Recalls not checked',
  },
  advice: 'Have the maker’s dealer fix it before the car is handed over.',
  resolve: 'Record as dealt with',
  resolveTitle: 'Has the recall been dealt with?',
  resolveMessage: 'This removes the warning for everyone, and records your name in the car’s activity.',
  checkFailed: 'Cannot check for recalls right now. Try later, or ask the maker.',
};

export const priorityStrings = {
  open: 'Mark sold or set due date',
  markSold: 'Mark sold',
  title: 'Sale and due date',
  soldDescription: 'Sold cars go to the top of every list',
  dueDate: 'Due date',
  formatDefaultDueDate: (date: string, targetDays: number) =>
    `Without a date, it is due on ${date}, your ${targetDays}-day target.`,
};

export const quickDateStrings = { today: 'Today', tomorrow: 'Tomorrow', nextWeek: 'In a week' };

export const keyStrings = {
  take: 'I have the keys',
  return: 'Keys returned',
  available: 'Nobody has the keys',
  heldByMember: 'You have the keys',
  formatHolder: (name: string) => `${name} has the keys`,
};

export const vehicleBudgetStrings = {
  title: 'Budget',
  set: 'Set budget',
  formatHint: (spend: string) => `${spend} is approved or spent so far. Leave blank for no budget.`,
  formatSpend: (spend: string, budget: string) => `${spend} approved or spent of ${budget}`,
  formatRemaining: (amount: string) => `${amount} left`,
  formatExcess: (amount: string) => `${amount} over`,
};

export const checkInStrings = {
  title: 'Check in',
  submit: 'Check in vehicle',
  submitAndRepeat: 'Save and add another',
  formatCheckedIn: (registration: string) => `${registration} checked in`,
  formatBatchCount: (count: number) => `${formatCount(count, 'car')} so far. Type the next registration.`,
  prepPlan: 'Prep plan',
  noPrepPlan: 'None',
  enterDetails: 'Enter details',
  formatDuplicate: (registration: string) => `${registration} is already checked in`,
  formatSimilar: (registration: string) => `Did you mean ${registration}?`,
  openExisting: 'Open that vehicle',
};

const REPEAT_LOOKUP = 'Look up again';

export const lookupStrings = {
  prompt: 'Type the registration to look it up',
  promptDetail: 'No plate? Use the last 8 characters of the VIN.',
  loading: 'Looking it up…',
  failures: {
    not_found: 'No record of this registration',
    not_configured: 'Look-up is not set up on your server',
    unavailable: 'Cannot look it up right now',
  },
  notFoundDetail: 'Check it, or enter the details yourself.',
  notConfiguredDetail: 'Enter the details yourself.',
  unavailableDetail: 'Check it in anyway. Anything you leave blank is filled in later.',
  missingDetails: 'Check the registration, or enter the details',
  repeat: REPEAT_LOOKUP,
  repeatLater: `Blank details are filled in later. To replace the rest, use “${REPEAT_LOOKUP}” under Details.`,
  refreshed: 'MOT and recalls are up to date',
  differenceTitle: 'The details differ',
  formatDifference: (description: string) => `National records have this registration as ${description}.`,
  replaceDetails: 'Use the looked-up details',
  keepDetails: 'Keep the current details',
};

export const vehicleDetailStrings = {
  editTitle: 'Edit vehicle',
  estimate: 'Estimate',
  cost: 'Cost',
  formatUnpriced: (count: number) => `+${count} unpriced`,
  sections: { description: 'Vehicle', test: 'MOT and recalls', stock: 'Stock' },
  worked: 'Worked',
  due: 'Due',
  formatJobsTab: (count: number) => (count > 0 ? `Jobs ${count}` : 'Jobs'),
  formatDamageTab: (count: number) => (count > 0 ? `Damage ${count}` : 'Damage'),
  activityTab: 'Activity',
  detailsTab: 'Details',
  preparationRecord: 'Preparation record',
  formatCompletedCount: (count: number) => `${count} completed`,
  formatCancelledCount: (count: number) => `${count} cancelled`,
  move: 'Move to site',
  formatMoved: (siteName: string) => `Moved to ${siteName}`,
  noJobs: 'No jobs',
  markComplete: 'Mark complete',
  formatOpenJobsWarning: (count: number) => `This cancels ${formatCount(count, 'open job')}`,
  completionReasons: ['Sold as seen', 'Going to trade', 'Work not needed'],
  formatReady: (registration: string) => `${registration} is ready`,
  archive: 'Archive',
  archiveDescription: 'For a car that has left the dealership',
  formatArchiveTitle: (registration: string) => `Archive ${registration}?`,
  archiveMessage: 'It leaves everyone’s list and its running timers stop. A manager can restore it later.',
  formatArchived: (registration: string) => `${registration} archived`,
};

export const plannedJobStrings = {
  formatSummary: (count: number, estimate: string) => `${formatCount(count, 'job')} planned · ${estimate}`,
  formatRequest: (count: number) => (count === 1 ? 'Request job' : 'Request all'),
  formatApprove: (count: number) => (count === 1 ? 'Approve job' : 'Approve all'),
  noApprovalNeeded: 'No approval is needed.',
  formatRequested(requestedCount: number, exemptCount: number) {
    const exemption = `${formatCount(exemptCount, 'job needs', 'jobs need')} no approval`;
    if (requestedCount === 0) return exemption;
    return `${formatCount(requestedCount, 'job')} requested${exemptCount > 0 ? `, ${exemption}` : ''}`;
  },
};

export const processStrings = {
  assign: 'Assign processes',
  formatAssign: (count: number) =>
    count === 0 ? 'Choose processes' : `Assign ${formatCount(count, 'process', 'processes')}`,
  emptyMessage: 'Choose the work this car needs. Each process adds its standard jobs.',
  modes: { active: 'Start now', pending: 'Queue' },
  modeHints: { active: 'They all start together.', pending: 'Each starts when the one before it is done.' },
  states: { pending: 'Queued', active: 'Active', done: 'Done' },
  next: 'Next',
  alreadyAssigned: 'Already assigned',
  repeat: 'Done. Choose it to do it again.',
  needsApproval: 'Jobs need approval',
  formatTestFailed: (name: string) => `${name} failed`,
  markDone: 'Mark done',
  remove: 'Remove from this car',
  formatRemoveTitle: (name: string) => `Remove ${name}?`,
  formatRemoveMessage: (count: number) => `This cancels ${formatCount(count, 'open job')}.`,
  formatNoOpenJobs: (name: string) => `${name} has no jobs to do`,
};
