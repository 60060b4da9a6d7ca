import { isManager, memberAccessSchema, nameSchema, newInviteSchema, type MemberAccess } from '@prepline/domain';
import { teamStrings } from '@/i18n/team';

const MISSING_PROCESS_ISSUE = { path: ['processIds'], params: { userMessage: teamStrings.processRequired } };

function canViewAnyJob(access: MemberAccess): boolean {
  return isManager(access) || access.processIds.length > 0;
}

export const inviteFormSchema = newInviteSchema.refine(canViewAnyJob, MISSING_PROCESS_ISSUE);

export const memberFormSchema = memberAccessSchema
  .extend({ displayName: nameSchema })
  .refine(canViewAnyJob, MISSING_PROCESS_ISSUE);
