import { millisecondsInDay } from 'date-fns/constants';
import type { Workspace } from '../model';
import { getElapsedMs } from './timestamps';

export const TRIAL_DAYS = 14;
export const OFFLINE_GRACE_DAYS = 7;
const WARNING_DAYS = 3;

export type TrialPhase = 'running' | 'ending' | 'ended' | 'activated';

type Trial = Pick<Workspace, 'status' | 'trialEndsAt'>;

export function isWorkspaceReadOnly(workspace: Trial, now: string): boolean {
  return workspace.status === 'expired' || (workspace.status === 'trial' && now >= workspace.trialEndsAt);
}

export function countTrialDaysLeft(workspace: Trial, now: string): number {
  const dayCount = Math.ceil(getElapsedMs(now, workspace.trialEndsAt) / millisecondsInDay);
  return Math.max(0, dayCount);
}

export function getTrialPhase(workspace: Trial, now: string): TrialPhase {
  if (workspace.status === 'active') return 'activated';
  if (isWorkspaceReadOnly(workspace, now)) return 'ended';
  return countTrialDaysLeft(workspace, now) <= WARNING_DAYS ? 'ending' : 'running';
}

/** Work created before expiry is accepted during a grace period, because the phone may have been offline. */
export function isWriteAccepted(workspace: Trial, createdAt: string, now: string): boolean {
  if (!isWorkspaceReadOnly(workspace, now)) return true;
  const expiredMs = getElapsedMs(workspace.trialEndsAt, now);
  return createdAt < workspace.trialEndsAt && expiredMs >= 0 && expiredMs <= OFFLINE_GRACE_DAYS * millisecondsInDay;
}
