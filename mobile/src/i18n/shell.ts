import { formatCount } from './common';
import { describeErrorCode } from './errors';

export const shellStrings = {
  tabs: {
    vehicles: 'Vehicles',
    jobs: 'Jobs',
    myJobs: 'My jobs',
    approvals: 'Approvals',
    clock: 'Clock',
    reports: 'Reports',
  },
  formatTabWithCount: (label: string, count: number) => `${label}, ${count} waiting`,
  settings: 'Settings',
  goToVehicles: 'Go to vehicles',
  goToSignIn: 'Go to sign in',
  notFoundTitle: 'Nothing here',
  notFoundMessage: 'That link does not lead anywhere in Prepline.',
  notAvailableTitle: 'Not available for your role',
  notAvailableMessages: {
    manager: 'Only managers and admins can open this screen.',
    admin: 'Only admins can open this screen.',
  },
  vehicleMissingTitle: 'Vehicle not available',
  vehicleMissingMessages: {
    manager: 'It may have been archived. Search for its registration to find it.',
    processUser: 'It may have been archived, or have no jobs in your processes.',
  },
  formatDuplicateTitle: (registration: string) => `${registration} is already checked in`,
  duplicateMessage: 'Another check-in for this car arrived first. What you entered is still on this phone.',
  reviewCheckIn: 'Review check-in',
  readOnly: 'Your trial has ended. Prepline is read-only.',
  formatTrialDays: (dayCount: number) => `Free trial: ${formatCount(dayCount, 'day')} left`,
  crashTitle: 'Something went wrong',
  crashMessage: 'Your work is saved on this phone, including changes that have not been sent yet.',
  updateTitle: 'Update Prepline',
  updateMessage: 'This phone holds work saved by a newer version. Install the latest version to open it.',
  firstSyncProgress: 'Loading your dealership…',
  firstSyncFailedTitle: 'Could not load your dealership',
  firstSyncFailedMessages: {
    offline: 'The first load needs a connection. After that, Prepline works without signal.',
    server: 'The server is not responding. Prepline keeps trying.',
    storage: describeErrorCode('storage_full'),
  },
};
