import { isAdmin, isManager } from '@prepline/domain';
import type { ReactNode } from 'react';
import { useMember } from '@/hooks/useWorkspaceState';
import { shellStrings } from '@/i18n/shell';
import { UnavailableScreen } from './UnavailableScreen';

/** Wraps a whole screen, which a link can open even though no control leads to it. */
export function RoleGate({ minimumRole, children }: { minimumRole: 'manager' | 'admin'; children: ReactNode }) {
  const member = useMember();
  if (minimumRole === 'admin' ? isAdmin(member) : isManager(member)) return children;
  return (
    <UnavailableScreen
      icon="lock"
      title={shellStrings.notAvailableTitle}
      message={shellStrings.notAvailableMessages[minimumRole]}
    />
  );
}
