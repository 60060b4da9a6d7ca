import { memo } from 'react';
import { EventIcon } from '@/components/activity/EventIcon';
import { AppText, Card, ColourDot, Column, Row } from '@/components/ui';
import { NumberPlate } from '@/components/vehicles/NumberPlate';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useInboxActions } from '@/hooks/inbox/useInboxActions';
import { useTheme } from '@/hooks/useTheme';
import { inboxStrings } from '@/i18n/inbox';
import { formatItemHeading } from '@/lib/inbox/createNotifications';
import type { InboxItem, InboxItemKind } from '@/lib/inbox/types';
import { joinDetails } from '@/lib/text';

const KIND_ICONS: Record<InboxItemKind, [IconName, Tone]> = {
  approval_needed: ['waiting', 'warning'],
  request_approved: ['approvals', 'success'],
  request_rejected: ['close', 'danger'],
  work_arrived: ['jobs', 'action'],
  work_sent_back: ['sendBack', 'warning'],
  test_failed: ['error', 'danger'],
  mention: ['mention', 'action'],
  damage_ready: ['damage', 'action'],
  overdue: ['flag', 'danger'],
  sold_ready: ['vehicle', 'success'],
  chase_due: ['hold', 'warning'],
  clock_flagged: ['clock', 'danger'],
};

interface InboxCardProps {
  item: InboxItem;
  isUnread: boolean;
  timeLabel: string;
}

export const InboxCard = memo(function InboxCard({ item, isUnread, timeLabel }: InboxCardProps) {
  const theme = useTheme();
  const { openTarget } = useInboxActions();
  const [icon, tone] = KIND_ICONS[item.kind];

  return (
    <Card
      aria-label={joinDetails(isUnread && inboxStrings.unread, formatItemHeading(item), item.detail, timeLabel)}
      style={!isUnread && { backgroundColor: theme.background }}
      onPress={() => openTarget({ path: item.path, itemId: item.id })}
    >
      <Row gap="md" align="flex-start">
        <EventIcon icon={icon} tone={tone} size={40} />
        <Column gap="xs" isFlexible>
          <Row>
            <AppText variant={isUnread ? 'bodyStrong' : 'body'} isFlexible>
              {item.title}
            </AppText>
            {isUnread && <ColourDot colour={theme.tones.action.text} />}
          </Row>
          <AppText variant="caption" tone="secondary" numberOfLines={2}>
            {item.detail}
          </AppText>
          <Row justify={item.registration === undefined ? 'flex-end' : 'space-between'} isWrapping>
            {item.registration !== undefined && <NumberPlate registration={item.registration} size="small" />}
            <AppText variant="caption" tone="secondary">
              {timeLabel}
            </AppText>
          </Row>
        </Column>
      </Row>
    </Card>
  );
});
