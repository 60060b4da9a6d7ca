import type { ActivityEvent, HoldReason } from '@prepline/domain';

/** An event's details as text. A missing detail is empty. */
export type ActivityTerms = Record<'actor' | 'site' | 'process' | 'amount' | 'date', string>;

export const ACTIVITY_HEADLINES: Record<ActivityEvent['type'], (terms: ActivityTerms) => string> = {
  checked_in: ({ actor, site }) => `${actor} checked it in${site && ` at ${site}`}`,
  vehicle_edited: ({ actor }) => `${actor} changed its details`,
  vehicle_moved: ({ actor, site }) => `${actor} moved it to ${site || 'another site'}`,
  vehicle_ready: () => 'Preparation finished: it is ready',
  marked_complete: ({ actor }) => `${actor} marked it complete`,
  archived: ({ actor }) => `${actor} archived it`,
  restored: ({ actor }) => `${actor} restored it from the archive`,
  marked_sold: ({ actor }) => `${actor} marked it sold`,
  marked_unsold: ({ actor }) => `${actor} put it back in stock`,
  due_date_changed: ({ actor, date }) =>
    date ? `${actor} set the due date to ${date}` : `${actor} removed the due date`,
  budget_changed: ({ actor, amount }) =>
    amount ? `${actor} set the budget to ${amount}` : `${actor} removed the budget`,
  recall_resolved: ({ actor }) => `${actor} recorded the recall as dealt with`,
  keys_taken: ({ actor }) => `${actor} took the keys`,
  keys_returned: ({ actor }) => `${actor} returned the keys`,
  hold_started: ({ actor }) => `${actor} put it on hold`,
  hold_ended: ({ actor }) => `${actor} took it off hold`,
  parked: ({ actor }) => `${actor} parked it`,
  damage_reported: ({ actor }) => `${actor} reported damage`,
  comment: ({ actor }) => actor,
  process_queued: ({ process }) => `Queued for ${process}`,
  process_started: ({ process }) => `Reached ${process}`,
  process_done: ({ process }) => `${process} finished`,
  process_removed: ({ actor, process }) => `${actor} removed ${process}`,
  job_added: ({ actor, amount }) => `${actor} added a job${amount && ` at ${amount}`}`,
  job_requested: ({ actor, amount }) => `${actor} asked for approval${amount && ` of ${amount}`}`,
  job_approved: ({ actor, amount }) => `${actor} approved ${amount || 'an unpriced job'}`,
  job_rejected: ({ actor, amount }) => `${actor} rejected ${amount || 'an unpriced job'}`,
  job_reopened: ({ actor }) => `${actor} reopened a job`,
  job_started: ({ actor }) => `${actor} started a job`,
  job_completed: ({ actor }) => `${actor} completed a job`,
  job_undone: ({ actor }) => `${actor} marked a job as not finished`,
  job_cancelled: ({ actor }) => `${actor} cancelled a job`,
  job_moved: ({ actor, process }) => `${actor} moved a job to ${process}`,
  job_sent_back: ({ actor }) => `${actor} sent work back`,
  test_failed: ({ actor }) => `${actor} recorded a failed test`,
  estimate_changed: ({ actor, amount }) => `${actor} changed an estimate${amount && ` to ${amount}`}`,
  actual_cost_changed: ({ actor, amount }) =>
    amount ? `${actor} recorded an actual cost of ${amount}` : `${actor} removed an actual cost`,
  time_corrected: ({ actor }) => `${actor} corrected the time on a job`,
};

/** The headlines of the job events that share a row when one action writes several. */
export const BATCH_HEADLINES: Partial<Record<ActivityEvent['type'], (actor: string, jobCount: number) => string>> = {
  job_added: (actor, jobCount) => `${actor} added ${jobCount} jobs`,
  job_requested: (actor, jobCount) => `${actor} asked for approval of ${jobCount} jobs`,
  job_approved: (actor, jobCount) => `${actor} approved ${jobCount} jobs`,
  job_rejected: (actor, jobCount) => `${actor} rejected ${jobCount} jobs`,
  job_cancelled: (actor, jobCount) => `${actor} cancelled ${jobCount} jobs`,
};

export const activityStrings = {
  today: 'Today',
  yesterday: 'Yesterday',
  holdReasons: {
    parts: 'Waiting for parts',
    supplier: 'With an outside supplier',
    decision: 'Waiting for a decision',
  } satisfies Record<HoldReason, string>,
  holdEndedWhenReady: 'Hold ended: it is ready',
  testPassed: 'Passed',
  formatAssignedProcesses: (names: string[]) => `Prep: ${names.join(', ')}`,
  showEarlier: 'Show earlier activity',
  earlierFailed: 'Earlier activity could not be loaded',
  comment: 'Comment',
  commentPlaceholder: 'Add a comment',
  mention: 'Mention a colleague',
  formatMention: (name: string) => `Mention ${name}`,
  noColleagues: 'Nobody else can see this vehicle yet.',
  send: 'Send comment',
};
