import { MIN_PASSWORD_LENGTH, TRIAL_DAYS } from '@prepline/domain';

export const authStrings = {
  tagline: 'Every car, from check-in to forecourt.',
  email: 'Email',
  emailPlaceholder: 'you@dealership.co.uk',
  password: 'Password',
  passwordHint: `At least ${MIN_PASSWORD_LENGTH} characters`,
  signIn: 'Sign in',
  sessionExpired: 'You have been signed out. Sign in again to send any changes saved on this phone.',
  newTitle: 'New to Prepline?',
  trialOffer: `Free for ${TRIAL_DAYS} days. No card needed.`,
  createWorkspaceLink: 'Create a workspace',
  createWorkspace: 'Create workspace',
  dealershipSection: 'Your dealership',
  accountSection: 'Your admin account',
  workspaceName: 'Dealership name',
  siteName: 'First site',
  siteNameHint: 'The town or branch name. You can add more sites later.',
  displayName: 'Your name',
};
