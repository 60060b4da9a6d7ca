import { splitMentions, type ActivityEvent, type Settings } from '@prepline/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Column, Row } from '@/components/ui';
import { ACTIVITY_ICONS } from '@/constants/activityIcons';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { describeActivityEvent } from '@/lib/activity/activityText';
import { formatTime } from '@/lib/time';
import { EventIcon } from './EventIcon';

interface ActivityRowProps {
  event: ActivityEvent;
  settings: Settings;
  timeZone: string;
  /** Ends the line that joins a day's events. */
  isLast: boolean;
}

function CommentBubble({ event, settings }: Pick<ActivityRowProps, 'event' | 'settings'>) {
  const { text, mentionedUids = [] } = event.details;
  const mentionedMembers = settings.members.filter((member) => mentionedUids.includes(member.uid));
  return (
    <Card style={styles.bubble}>
      <AppText selectable>
        {splitMentions(text ?? '', mentionedMembers).map((segment, index) =>
          segment.isMention ? (
            <AppText key={index} variant="bodyStrong" tone="action">
              {segment.text}
            </AppText>
          ) : (
            segment.text
          ),
        )}
      </AppText>
    </Card>
  );
}

export const ActivityRow = memo(function ActivityRow({ event, settings, timeZone, isLast }: ActivityRowProps) {
  const theme = useTheme();
  const [icon, tone] = ACTIVITY_ICONS[event.type];
  const { headline, detail } = describeActivityEvent(event, settings);
  const isComment = event.type === 'comment';

  return (
    <Row gap="md" align="stretch" accessible>
      <View style={styles.rail}>
        <EventIcon icon={icon} tone={tone} size={32} />
        {!isLast && <View style={[styles.line, { backgroundColor: theme.border }]} />}
      </View>
      <Column gap="none" isFlexible style={[styles.content, !isLast && styles.spaced]}>
        <Row align="baseline">
          <AppText variant="bodyStrong" isFlexible>
            {headline}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {formatTime(event.occurredAt, timeZone)}
          </AppText>
        </Row>
        {isComment && <CommentBubble event={event} settings={settings} />}
        {!isComment && detail !== '' && (
          <AppText variant="caption" tone="secondary">
            {detail}
          </AppText>
        )}
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  content: { paddingTop: 5 },
  spaced: { paddingBottom: SPACING.lg },
  bubble: { marginTop: SPACING.xs, paddingVertical: 10, borderTopLeftRadius: SPACING.xs },
});
