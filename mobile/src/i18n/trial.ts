import { OFFLINE_GRACE_DAYS } from '@prepline/domain';
import { formatCount } from './common';

export const trialStrings = {
  title: 'Trial status',
  phases: { running: 'Free trial', ending: 'Ending soon', ended: 'Read-only', activated: 'Active' },
  formatDaysLeft: (dayCount: number) => `${formatCount(dayCount, 'day')} left`,
  endedHeadline: 'Trial ended',
  activatedHeadline: 'Full access',
  formatFutureEnd: (date: string, time: string) => `Ends on ${date} at ${time}`,
  formatPastEnd: (date: string) => `Ended on ${date}`,
  activatedDetail: 'Your workspace has no end date.',
  progressLabel: 'Trial time left',
  futureReadOnlySection: 'When the trial ends',
  readOnlySection: 'What read-only means',
  writesBlocked: 'Changes stop',
  writesBlockedDetail: 'Nobody can check in, edit, start jobs, clock in or invite.',
  dataRetained: 'Nothing is deleted',
  dataRetainedDetail: 'You can still view and export everything, stop a timer and clock out.',
  offlineGrace: 'Offline work still arrives',
  offlineGraceDetail: `Work done before the end can sync for ${OFFLINE_GRACE_DAYS} more days.`,
  continueSection: 'How to continue',
  continueMessage:
    'Ask whoever runs your Prepline server to activate this workspace. They need only your email. The app never asks for payment details.',
  adminEmail: 'Your email',
  adminNextStep: 'See how to continue',
  memberNextStep: 'Ask your admin how to continue.',
};
