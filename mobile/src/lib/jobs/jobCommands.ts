import {
  canUndoCompletion,
  findProcess,
  findStartBlocker,
  isJobOpen,
  isManager,
  type Member,
  type Settings,
} from '@prepline/domain';
import type { VehicleJob } from './jobLists';
import { listWorkingUids } from './jobTimers';

export type JobCommand =
  | 'request'
  | 'approve'
  | 'reject'
  | 'reopen'
  | 'startProcess'
  | 'start'
  | 'resume'
  | 'pause'
  | 'complete'
  | 'undo'
  | 'sendBack';

interface CommandContext {
  member: Member;
  settings: Settings;
  now: string;
  isReadOnly: boolean;
}

/** A failed test already has its retest, and one open rework job is enough. */
function canSendBack({ vehicle, job }: VehicleJob, member: Member, settings: Settings): boolean {
  if (!isManager(member) || findProcess(settings, job.processId)?.archived) return false;
  const hasOpenRepeat = vehicle.jobs.some((other) => other.sourceJobId === job.id && isJobOpen(other));
  return job.testResult !== 'fail' && !hasOpenRepeat;
}

/** The member's next steps for a job, the main one last. `start` is listed even when `findStartBlocker` disables it. */
export function listJobCommands(
  { vehicle, job }: VehicleJob,
  { member, settings, now, isReadOnly }: CommandContext,
): JobCommand[] {
  const workingUids = listWorkingUids(vehicle, job);
  if (workingUids.includes(member.uid)) return isReadOnly ? ['pause'] : ['pause', 'complete'];
  const blocker = findStartBlocker(member, settings, vehicle, job);
  if (isReadOnly || job.cancelledAt !== null || blocker === 'forbidden') return [];

  const needsProcessStart = isManager(member) && blocker === 'process_not_active';
  const startCommand = needsProcessStart ? 'startProcess' : 'start';
  // A manager may complete an unstarted job, for work done by an outside supplier.
  const unstartedCommands: JobCommand[] = isManager(member) ? ['complete', startCommand] : ['start'];

  switch (job.state) {
    case 'planned':
      return blocker === 'approval_required' ? ['request'] : unstartedCommands;
    case 'requested':
      return isManager(member) ? ['reject', 'approve'] : ['start'];
    case 'rejected':
      return ['reopen'];
    case 'approved':
      return unstartedCommands;
    case 'in_progress':
      return [workingUids.length === 0 && !needsProcessStart ? 'resume' : startCommand, 'complete'];
    case 'completed':
      if (canSendBack({ vehicle, job }, member, settings)) return ['undo', 'sendBack'];
      return canUndoCompletion(member, job, now) ? ['undo'] : [];
  }
}
