import { AppText, Badge, Card, Column, Icon, MenuSheet, Row, type BadgeProps } from '@/components/ui';
import { useInviteActions } from '@/hooks/account/useInvites';
import { useIsReadOnly } from '@/hooks/useNow';
import { useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { teamStrings } from '@/i18n/team';
import { describeAccess } from '@/lib/settings/team';
import { insertEmailBreaks, joinDetails } from '@/lib/text';
import { formatTimestampDate } from '@/lib/time';
import { openSheet } from '@/stores/sheetStore';
import type { ApiSchemas } from '@/types/api';

type Invite = ApiSchemas['Invite'];

const STATUS_BADGES: Record<Invite['status'], Omit<BadgeProps, 'label'>> = {
  queued: { tone: 'neutral', icon: 'waiting' },
  failed: { tone: 'danger', icon: 'error' },
  sent: { tone: 'action', icon: 'mail' },
  expired: { tone: 'warning', icon: 'warning' },
};

export function InviteCard({ invite }: { invite: Invite }) {
  const { timeZone } = useWorkspace();
  const isReadOnly = useIsReadOnly();
  const { resendInvite, revokeInvite } = useInviteActions();
  const accessText = describeAccess(invite, useSettings());
  const { id, email, status, expiresAt } = invite;
  const expiryText = expiresAt && teamStrings.formatExpiry(formatTimestampDate(expiresAt, timeZone, 'd MMM'));

  function openMenu(): void {
    openSheet(
      <MenuSheet
        title={teamStrings.inviteMenuTitle}
        subtitle={insertEmailBreaks(email)}
        items={[
          {
            icon: 'mail',
            label: teamStrings.resendInvite,
            description: teamStrings.resendDescription,
            onPress: () => resendInvite(id),
          },
          {
            icon: 'cancelled',
            label: teamStrings.revokeInvite,
            description: teamStrings.revokeDescription,
            isDestructive: true,
            onPress: () => revokeInvite(id),
          },
        ]}
      />,
    );
  }

  return (
    <Card onPress={isReadOnly ? undefined : openMenu}>
      <Row>
        <Column gap="xs" isFlexible>
          <AppText variant="bodyStrong">{insertEmailBreaks(email)}</AppText>
          <Row isWrapping>
            <Badge
              label={joinDetails(teamStrings.inviteStatuses[status], status === 'sent' && expiryText)}
              {...STATUS_BADGES[status]}
            />
            <AppText variant="caption" tone="secondary">
              {accessText}
            </AppText>
          </Row>
        </Column>
        {!isReadOnly && <Icon name="more" tone="secondary" />}
      </Row>
    </Card>
  );
}
