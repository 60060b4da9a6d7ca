import { formatCount } from './common';

const NO_BREAK_SPACE = '\u00a0';
const COMPLETION_OUTCOMES = { none: 'completed', pass: 'passed', fail: 'failed. Retest added.' };

export const jobStrings = {
  add: 'Add job',
  edit: 'Edit job',
  detailTitle: 'Job',
  title: 'What needs doing',
  note: 'Note',
  process: 'Process',
  estimate: 'Estimate',
  labourMinutes: 'Labour minutes',
  labourTime: 'Time allowed',
  assignee: 'Assigned to',
  nobody: 'Nobody yet',
  noPrice: 'No price set',
  formatUnpriced: (count: number) => `plus ${count} unpriced`,
  formatAbout: (duration: string) => `about ${duration}`.replaceAll(' ', NO_BREAK_SPACE),
  formatAllowance: (duration: string) => `of ${duration}`,
  requestNow: 'Request approval now',
  states: {
    planned: 'Planned',
    requested: 'Requested',
    rejected: 'Rejected',
    approved: 'Approved',
    in_progress: 'In progress',
    paused: 'Paused',
    completed: 'Completed',
    passed: 'Passed',
    failed: 'Failed',
    cancelled: 'Cancelled',
  },
  start: 'Start',
  resume: 'Resume',
  pause: 'Pause',
  complete: 'Complete',
  formatStartProcess: (processName: string) => `Start ${processName} now`,
  request: 'Request',
  requestApproval: 'Request approval',
  reopen: 'Reopen',
  undoCompletion: 'Undo completion',
  cancel: 'Cancel job',
  keep: 'Keep job',
  cancelTitle: 'Cancel this job?',
  cancelMessage: 'Its timers stop and its cost comes off the estimate. Time already worked is kept.',
  move: 'Move to another process',
  assign: 'Assign to someone',
  formatCompletion: (plate: string, title: string, testResult?: 'pass' | 'fail') =>
    `${plate}: ${title} ${COMPLETION_OUTCOMES[testResult ?? 'none']}`,
  formatPaused: (plate: string, title: string) => `${plate}: ${title} paused`,
  clockInFirst: 'Clock in first',
  clockInFirstMessage: 'Job time only counts while you are clocked in.',
  clockInAndStart: 'Clock in and start',
  blockers: {
    forbidden: 'Not one of your processes',
    approval_required: 'Waiting for approval',
    process_not_active: 'Waiting for an earlier process',
  },
  notRequested: 'Needs approval before it starts',
  formatWaitingFor: (processNames: string) => `Waiting for ${processNames}`,
  formatRejection: (name: string) => `Rejected by ${name}`,
  requestedBy: 'Requested by',
  approvedBy: 'Approved by',
  completedBy: 'Completed by',
  timeEntries: 'Time',
  missingTitle: 'Job not available',
  missingMessage: 'It is no longer on this vehicle.',
};

export const interruptionStrings = {
  formatCancelled: (title: string, plate: string) => `${title} on ${plate} was cancelled`,
  formatRemoved: (plate: string) => `${plate} is no longer in your list`,
  detail: 'You can stop work on it. Your time so far is kept.',
};

export const actualCostStrings = {
  title: 'Actual cost',
  record: 'Record actual cost',
  hint: 'Leave it blank to count the estimate.',
  formatActual: (cost: string) => `${cost} actual`,
  formatSameAsEstimate: (estimate: string) => `Same as estimate, ${estimate}`,
  difference: 'Against estimate',
  formatOver: (difference: string) => `${difference} over`,
  formatUnder: (difference: string) => `${difference} under`,
};

export const reworkStrings = {
  sendBack: 'Send back',
  explanation: 'This adds a rework job at no cost. The car is not ready until it is done.',
  reasons: ['Not finished', 'Still visible', 'Poor finish', 'Fault is back'],
  formatSentBack: (processName: string) => `Sent back to ${processName}`,
  formatSentBackBy: (name: string) => `Sent back by ${name}`,
  sourceJob: 'Original job',
  repeatJobs: 'Followed by',
};

export const testResultStrings = {
  title: 'Did it pass?',
  explanation: 'A fail adds a retest, so the car stays in this process.',
  pass: 'Pass',
  fail: 'Fail',
  addRepair: 'Add repair job',
};

export const routingReviewStrings = {
  badge: 'Check process',
  title: 'Is this the right process?',
  formatExplanation: (processName: string) => `No rule matched its repair type, so it went to ${processName}.`,
  confirm: 'Keep it here',
  move: 'Move it',
};

export const boardStrings = {
  title: 'Board',
  emptyTitle: 'No cars in prep',
  emptyMessage: 'Check a car in and assign its processes to see it here.',
  formatCarCount: (count: number) => (count === 0 ? 'No cars' : formatCount(count, 'car')),
  formatQueued: (count: number) => `${formatCount(count, 'car')} queued`,
  formatToApprove: (count: number) => `${formatCount(count, 'job')} to approve`,
  formatToReview: (count: number) => `${formatCount(count, 'job')} to check`,
  formatHeld: (count: number) => `${count} on hold`,
  formatMore: (count: number) => `+${count} more`,
  formatOldest: (plate: string) => `Oldest: ${plate}`,
  formatTimeInProcess: (age: string) => `Here ${age}`,
  formatTimeOnHold: (age: string) => `On hold for ${age}`,
  nobodyWorking: 'Nobody is working here now',
  formatAllHolds: (count: number) => `All ${count} cars on hold`,
  noHoldsTitle: 'No cars on hold',
  noHoldsMessage: 'Put a car on hold from its menu when it waits for parts, a supplier or a decision.',
  queues: { active: 'Here now', pending: 'Queued' },
  emptyQueueTitles: { active: 'No cars here now', pending: 'No cars queued' },
  emptyQueueMessages: {
    active: 'A car appears here when this process starts for it.',
    pending: 'Cars that come here after another process appear in this list.',
  },
  noOpenJobs: 'No open jobs. Open the car to add one or mark this process done.',
};

export const jobListStrings = {
  managerTitle: 'Jobs',
  title: 'My jobs',
  stages: { toDo: 'To do', waiting: 'Waiting', done: 'Done' },
  emptyTitles: { toDo: 'Nothing to do right now', waiting: 'Nothing is waiting', done: 'Nothing finished today' },
  noProcessTitle: 'You have no processes yet',
  noProcessMessage: 'Ask your admin to add you to one, such as Valet. Its jobs then appear here.',
  noNextJob: 'Nothing after this one',
  emptyMessages: {
    toDo: 'Jobs appear here, most urgent first, as soon as they can be started.',
    waiting: 'Jobs that need approval, or whose car is on hold or in an earlier process, appear here.',
    done: 'Jobs completed today appear here.',
  },
};

export const approvalStrings = {
  title: 'Approvals',
  formatSummary: (count: number, total: string) => `${formatCount(count, 'job')} · ${total}`,
  formatCarsToCheck: (count: number) => (count === 0 ? 'Nothing waiting' : `${formatCount(count, 'car')} to check`),
  formatDamageToCheck: (count: number) => `${formatCount(count, 'damage report')} to check`,
  formatUnrequested: (count: number) => `${formatCount(count, 'job')} not requested yet`,
  formatWaiting: (age: string) => `waiting ${age}`.replaceAll(' ', NO_BREAK_SPACE),
  formatAlreadyApproved: (total: string) => `${total} already approved on this car`,
  budget: 'Budget used',
  formatBudgetUse: (total: string, budget: string) => `${total} of the ${budget} budget approved`,
  formatProjection: (total: string) => `Approving makes it ${total}`,
  formatOverBudget: (amount: string) => `${amount} over budget`,
  formatBudgetLeft: (amount: string) => `${amount} left`,
  approve: 'Approve',
  formatApproveSelection: (count: number, total: string) => `Approve ${count} · ${total}`,
  formatApproved: (count: number) => `${formatCount(count, 'job')} approved`,
  reject: 'Reject',
  formatRejectSelection: (count: number) => `Reject ${count}`,
  formatReject: (count: number) => (count === 1 ? 'Reject job' : `Reject ${count} jobs`),
  formatRejected: (count: number) => `${formatCount(count, 'job')} rejected`,
  rejectReasons: ['Too expensive', 'Not needed', 'Get another quote', 'Going to trade'],
  emptyTitle: 'No approvals waiting',
  emptyMessage: 'Jobs to approve and damage to check appear here, grouped by car.',
};
