import { Banner, SectionHeader } from '@/components/ui';
import { useInvites } from '@/hooks/account/useInvites';
import { useSettings } from '@/hooks/useWorkspaceState';
import { describeErrorCode } from '@/i18n/errors';
import { teamStrings } from '@/i18n/team';
import { getErrorCode } from '@/services/api/ApiError';
import { InviteCard } from './InviteCard';

export function InviteList() {
  const { members } = useSettings();
  const { data = [], error, refetch } = useInvites();
  // Sync delivers a new member before the next poll drops their invite.
  const invites = data.filter((invite) => !members.some((member) => member.email === invite.email));

  return (
    <>
      {error && (
        <Banner
          tone="warning"
          message={teamStrings.invitesUnavailable}
          detail={describeErrorCode(getErrorCode(error))}
          actionIcon="retry"
          onPress={refetch}
        />
      )}
      {invites.length > 0 && <SectionHeader title={teamStrings.formatInvitedSection(invites.length)} />}
      {invites.map((invite) => (
        <InviteCard key={invite.id} invite={invite} />
      ))}
    </>
  );
}
