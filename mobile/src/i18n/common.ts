export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

export const commonStrings = {
  appName: 'Prepline',
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  clearSearch: 'Clear search',
  close: 'Close',
  choose: 'Choose',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  moreActions: 'More actions',
  notSet: 'Not set',
  retry: 'Try again',
  save: 'Save',
  undo: 'Undo',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered here has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  reason: 'Reason',
  reasonRequired: 'Choose or type a reason',
  unknownPerson: 'Someone',
  roles: { admin: 'Admin', manager: 'Manager', process_user: 'Process user' },
  justNow: 'just now',
  formatAgo: (age: string) => `${age} ago`,
};
