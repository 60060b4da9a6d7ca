import { formatCount } from './common';

export const archiveStrings = {
  title: 'Archive',
  search: 'Search archived',
  formatArchivedOn: (date: string) => `Archived ${date}`,
  emptyTitle: 'Nothing archived yet',
  formatEmptyMessage: (dayCount: number) =>
    `A car comes here when a manager archives it, or after ${formatCount(dayCount, 'day')} ready and unchanged.`,
  noResultsTitle: 'No archived vehicles match',
  noResultsMessage: 'Try part of the registration, stock number, make or model.',
  offlineTitle: 'The archive needs a connection',
  failedTitle: 'Could not load the archive',
  missingTitle: 'Not in the archive',
  missingMessage: 'This vehicle may have been restored.',
  readOnly: 'It cannot be changed unless a manager restores it.',
  restore: 'Restore vehicle',
  formatRestored: (registration: string) => `${registration} restored`,
  duplicateMessage:
    'Only one record of a registration can be active. To restore this one, first archive the other or correct its registration.',
};
