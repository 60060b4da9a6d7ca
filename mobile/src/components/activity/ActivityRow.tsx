import { splitMentions, type Job, type Settings } from '@prepline/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Column, Row } from '@/components/ui';
import { ACTIVITY_ICONS } from '@/constants/activityIcons';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { describeActivityEntry, type ActivityEntry } from '@/lib/activity/activityEntries';
import { formatTime } from '@/lib/time';
import { EventIcon } from './EventIcon';

interface ActivityRowProps {
  entry: ActivityEntry;
  jobs: readonly Job[];
  settings: Settings;
  timeZone: string;
  /** Ends the line that joins a day's events. */
  isLast: boolean;
}

function CommentBubble({ entry, settings }: Pick<ActivityRowProps, 'entry' | 'settings'>) {
  const { text, mentionedUids = [] } = entry.details;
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

export const ActivityRow = memo(function ActivityRow({ entry, jobs, settings, timeZone, isLast }: ActivityRowProps) {
  const theme = useTheme();
  const [icon, tone] = ACTIVITY_ICONS[entry.type];
  const { headline, detailLines } = describeActivityEntry(entry, settings, jobs);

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
            {formatTime(entry.occurredAt, timeZone)}
          </AppText>
        </Row>
        {entry.type === 'comment' ? (
          <CommentBubble entry={entry} settings={settings} />
        ) : (
          detailLines.map((line, index) => (
            <AppText key={index} variant="caption" tone="secondary">
              {line}
            </AppText>
          ))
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
