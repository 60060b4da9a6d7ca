import { isManager, type MemberAccess } from '@prepline/domain';
import { DetailRow, ListGroup } from '@/components/ui';
import { useSettings } from '@/hooks/useWorkspaceState';
import { commonStrings } from '@/i18n/common';
import { teamStrings } from '@/i18n/team';
import { describeProcesses, describeSites } from '@/lib/settings/team';

export function AccessDetails({ access }: { access: MemberAccess }) {
  const settings = useSettings();
  return (
    <ListGroup>
      <DetailRow label={teamStrings.role} value={commonStrings.roles[access.role]} />
      {!isManager(access) && <DetailRow label={teamStrings.processes} value={describeProcesses(access, settings)} />}
      <DetailRow label={teamStrings.sites} value={describeSites(access, settings)} />
    </ListGroup>
  );
}
