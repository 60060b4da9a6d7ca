import { formatCount } from './common';

export const inboxStrings = {
  title: 'Inbox',
  formatButton: (unreadCount: number) => (unreadCount === 0 ? 'Inbox' : `Inbox, ${unreadCount} unread`),
  unread: 'Unread',
  markAllRead: 'Mark all read',
  emptyTitle: 'You’re all caught up',
  managerEmptyMessage: 'Approvals, mentions, damage to check, overdue cars and things to chase appear here.',
  processUserEmptyMessage: 'New work, decisions on your requests and mentions appear here.',
  notify: 'Notify me',
  notifyDescription: 'Alerts can be 15 minutes to several hours late.',
  notifyDenied: 'Notifications are off for Prepline',
  notifyDeniedDetail: 'Open Settings to allow them.',
  formatSummaryTitle: (count: number) => `${formatCount(count, 'new item')} in your inbox`,
};

export const inboxItemStrings = {
  you: 'you',
  approvalNeeded: 'Approval needed',
  formatJobCount: (count: number) => formatCount(count, 'job'),
  formatApproved: (name: string) => `${name} approved your request`,
  formatRejected: (name: string) => `${name} rejected your request`,
  formatWorkArrived: (processName: string) => `Ready for ${processName}`,
  formatMention: (name: string) => `${name} mentioned you`,
  testFailed: 'Test failed',
  damageReady: 'Damage ready to check',
  formatReportedBy: (name: string) => `Reported by ${name}`,
  overdue: 'Overdue',
  soldOverdue: 'Sold and overdue',
  formatWasDue: (date: string) => `Was due ${date}`,
  soldReady: 'Sold and ready for handover',
  chaseDue: 'Time to chase',
  clockFlagged: 'Shift needs a manager’s check',
  stillClockedIn: 'Did you forget to clock out?',
  formatClockedIn: (name: string, dateTime: string) => `${name} clocked in ${dateTime}`,
};
