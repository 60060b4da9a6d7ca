import type { RejectionCode } from '@prepline/domain';
import { formatCount } from './common';
import { describeErrorCode } from './errors';

function describeRejection(code: RejectionCode): string {
  if (code === 'not_clocked_in') return 'You were not clocked in at the time.';
  if (code === 'already_clocked_in') return 'You were already clocked in on another phone.';
  return describeErrorCode(code);
}

function formatSavedChanges(count: number): string {
  return `${formatCount(count, 'change is', 'changes are')} saved on this phone.`;
}

export const syncStrings = {
  title: 'Sync',
  review: 'Review',
  syncNow: 'Sync now',
  upToDate: 'Everything is sent',
  upToDateDetail: 'Prepline syncs by itself. Without signal, your work waits here until it can be sent.',
  sending: 'Sending changes',
  someRejected: 'Some changes were not sent',
  failures: { offline: 'Offline', server: 'Server not responding', storage: 'Phone storage is full' },
  failureDetails: {
    offline: 'Keep working. Changes are sent when signal returns.',
    server: 'Keep working. Changes are sent when the server is back.',
    storage:
      'Prepline cannot save your work or fetch updates. Delete some photos or other apps, then tap Sync now. Do not delete Prepline: unsent work would be lost.',
  },
  storageNextStep: 'Free some space to keep working.',
  formatLastSync: (timeAgo: string) => `Last synced ${timeAgo}`,
  formatSavedChanges,
  nothingWaiting: 'You can keep working.',
  readOnlyOffline: 'Showing the last sync.',
  formatRejectedCount: (count: number) => `${formatCount(count, 'change was', 'changes were')} not sent`,
  describeRejection,
  formatRejectionToast: (code: RejectionCode) => `A change was not sent. ${describeRejection(code)}`,
  notSent: 'Not sent',
  waiting: 'Waiting to send',
  formatMoreWaiting: (count: number) => `and ${formatCount(count, 'more change')}`,
  formatVehicleCount: (count: number) => formatCount(count, 'vehicle'),
  formatDependants: (count: number) => `${formatCount(count, 'related change')}:`,
  retry: 'Retry',
  discard: 'Discard',
  discardTitle: 'Discard this change?',
  formatDiscardMessage: (count: number) =>
    `${formatCount(count, 'change')} will be deleted from this phone and cannot be brought back.`,
  addToExistingVehicle: 'Add to existing vehicle',
  applyToExistingShift: 'Apply to existing shift',
  openExistingVehicle: 'Open existing vehicle',
  signOut: 'Sign out',
  signOutAnyway: 'Sign out anyway',
  signOutTitle: 'Sign out with unsent work?',
  formatSignOutWarning: (count: number) =>
    `${formatSavedChanges(count)} Nobody else sees that work until you sign in here again.`,
  offlineSignOutTitle: 'Sign out while offline?',
  offlineSignOutWarning: 'You need a connection to sign in again.',
};

/** By `op` and path pattern. */
export const OPERATION_LABELS: Record<string, string> = {
  'set vehicles/{id}': 'Check in',
  'update vehicles/{id}': 'Edit vehicle',
  'set vehicles/{id}/completion': 'Mark complete',
  'set vehicles/{id}/archive': 'Archive vehicle',
  'delete vehicles/{id}/archive': 'Restore vehicle',
  'set vehicles/{id}/keys': 'Take keys',
  'delete vehicles/{id}/keys': 'Return keys',
  'set vehicles/{id}/processes/{id}': 'Assign process',
  'update vehicles/{id}/processes/{id}': 'Update process',
  'delete vehicles/{id}/processes/{id}': 'Remove process',
  'set vehicles/{id}/jobs/{id}': 'Add job',
  'update vehicles/{id}/jobs/{id}': 'Edit job',
  'set vehicles/{id}/time-entries/{id}': 'Start timer',
  'update vehicles/{id}/time-entries/{id}': 'Record job time',
  'set vehicles/{id}/damage-items/{id}': 'Add damage',
  'update vehicles/{id}/damage-items/{id}': 'Update damage',
  'delete vehicles/{id}/damage-items/{id}': 'Discard damage',
  'set vehicles/{id}/parking-fixes/{id}': 'Record parking',
  'set vehicles/{id}/holds/{id}': 'Put on hold',
  'update vehicles/{id}/holds/{id}': 'Edit hold',
  'delete vehicles/{id}/holds/{id}': 'Release hold',
  'set vehicles/{id}/comments/{id}': 'Comment',
  'set clock-entries/{id}': 'Clock in',
  'update clock-entries/{id}': 'Clock out',
  'update members/{id}': 'Edit team member',
};

export const operationStrings = {
  settingsChange: 'Change settings',
  addShift: 'Add shift',
  correctTime: 'Correct time',
  cancelJob: 'Cancel job',
  undoCompletion: 'Undo completion',
  jobStates: {
    planned: 'Reopen job',
    requested: 'Request job',
    approved: 'Approve job',
    rejected: 'Reject job',
    completed: 'Complete job',
  } as Record<string, string>,
};
